import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { DEV_DATABASE_URL, dropDatabase, prepareDatabase, replaceDatabaseName } from '../../dev/database.js';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';

/** Builds the app on a new database, which is dropped when `testContext` ends. */
export async function createTestServer(testContext) {
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, `evenpace_test_${randomUUID()}`);
  await prepareDatabase(databaseUrl);

  const config = { ...loadConfig({ DATABASE_URL: databaseUrl }), shouldValidateResponses: true };
  const logger = createLogger({ level: 'silent' });
  const pool = createPool({ databaseUrl, logger });
  testContext.after(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  return { client: supertest(createApp({ config, pool, logger })), databaseUrl };
}
