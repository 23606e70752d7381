import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { loadConfig } from './config.js';
import { createPool } from './database/pool.js';
import { serveUntilSignal } from './http/serveUntilSignal.js';
import { createLogger } from './logger.js';

async function runServer() {
  const config = loadConfig(process.env);
  const logger = createLogger({ level: config.logLevel });
  const pool = createPool({ databaseUrl: config.databaseUrl, logger });
  const app = createApp({ config, pool, clock: systemClock, logger });
  await serveUntilSignal({ app, port: config.port, logger });
  await pool.end();
}

runServer().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
