import { createApiClient } from './createApiClient.js';
import { listenOnLoopback } from './listenOnLoopback.js';
import { startSmtpServer } from './startSmtpServer.js';
import { clearDatabase, TEST_DATABASE_URL } from './testDatabase.js';
import { TEST_ENVIRONMENT } from './testEnvironment.js';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createPool } from '../../src/database/pool.js';
import { addDuration } from '../../src/durations.js';
import { createHttpServer } from '../../src/http/createHttpServer.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';

const START_TIME = new Date('2030-01-15T12:00:00Z');

function createManualClock() {
  let now = START_TIME;
  return {
    getNow: () => now,
    advanceBy(durationMs) {
      now = addDuration(now, durationMs);
    },
  };
}

/** Serves the app on an empty database, with a real SMTP server, until `testContext` ends. */
export async function createTestServer(testContext, { environment, languageModel = null } = {}) {
  await clearDatabase();
  const { url: smtpUrl, inbox } = await startSmtpServer(testContext);
  const config = loadConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: TEST_DATABASE_URL,
    SMTP_URL: smtpUrl,
    ...environment,
  });
  const logs = [];
  const logger = createLogger({
    level: 'debug',
    destination: { write: (line) => logs.push(JSON.parse(line)) },
  });
  const pool = createPool({ databaseUrl: config.databaseUrl, logger });
  testContext.after(() => pool.end());

  const clock = createManualClock();
  const app = createApp({
    config,
    pool,
    mailer: createSmtpMailer(config.mail),
    languageModel,
    clock,
    logger,
  });
  const host = await listenOnLoopback(testContext, createHttpServer(app));
  return { api: createApiClient(`http://${host}`), inbox, clock, logs, config, pool, logger };
}
