import { createApp } from './app.js';
import { systemClock as clock } from './clock.js';
import { startCleanup } from './database/cleanup.js';
import { createPool } from './database/pool.js';
import { serveUntilSignal } from './http/serveUntilSignal.js';
import { createChatCompletionsClient } from './languageModel/chatCompletionsClient.js';

/** Resolves after SIGINT or SIGTERM, once every request has finished and every connection is closed. */
export async function runServer({ config, mailer, logger }) {
  const pool = createPool({ databaseUrl: config.databaseUrl, logger });
  const languageModel = config.languageModel && createChatCompletionsClient(config.languageModel);
  const app = createApp({ config, pool, mailer, languageModel, clock, logger });
  const stopCleanup = startCleanup({ pool, clock, logger });
  await serveUntilSignal({ app, host: config.host, port: config.port, logger });
  await stopCleanup();
  await pool.end();
}
