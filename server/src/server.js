import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { runServer } from './runServer.js';

async function runProductionServer() {
  const config = loadConfig(process.env);
  const logger = createLogger({ level: config.logLevel });
  await runServer({ config, mailer: createSmtpMailer(config.mail), logger });
}

runProductionServer().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
