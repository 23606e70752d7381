import { DEV_DATABASE_URL, prepareDatabase } from './database.js';
import { createApp } from '../src/app.js';
import { systemClock } from '../src/clock.js';
import { loadConfig } from '../src/config.js';
import { createPool } from '../src/database/pool.js';
import { serveUntilSignal } from '../src/http/serveUntilSignal.js';
import { createLogger } from '../src/logger.js';

const DEV_ENVIRONMENT = {
  DATABASE_URL: DEV_DATABASE_URL,
  CORS_ORIGINS: 'http://localhost:8081,http://127.0.0.1:8081',
};

async function runDevServer() {
  const config = loadConfig({ ...DEV_ENVIRONMENT, ...process.env });
  await prepareDatabase(config.databaseUrl);
  const logger = createLogger({ level: config.logLevel });
  const pool = createPool({ databaseUrl: config.databaseUrl, logger });
  const app = createApp({ config, pool, clock: systemClock, logger });
  await serveUntilSignal({ app, port: config.port, logger });
  await pool.end();
}

runDevServer().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
