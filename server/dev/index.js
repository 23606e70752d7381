import { DEV_DATABASE_URL, prepareDatabase } from './database.js';
import { printingMailer } from './printingMailer.js';
import { seedTestLogins } from './testLogins.js';
import { loadConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer } from '../src/mail/smtpMailer.js';
import { runServer } from '../src/runServer.js';

const DEV_ENVIRONMENT = {
  DATABASE_URL: DEV_DATABASE_URL,
  PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
  AUTH_SECRET: 'evenpace-development-auth-secret-0000',
  BILLING_API_KEY: 'evenpace-development-billing-key-0000',
  // Only satisfies validation: emails are printed unless the environment sets SMTP_URL.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Evenpace <hello@evenpace.test>',
  CORS_ORIGINS: 'http://localhost:8081,http://127.0.0.1:8081',
};

async function runDevServer() {
  const config = loadConfig({ ...DEV_ENVIRONMENT, ...process.env });
  const logger = createLogger({ level: config.logLevel });
  const mailer = process.env.SMTP_URL ? createSmtpMailer(config.mail) : printingMailer;
  await prepareDatabase(config.databaseUrl);
  await seedTestLogins({ databaseUrl: config.databaseUrl, logger });
  await runServer({ config, mailer, logger });
}

runDevServer().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
