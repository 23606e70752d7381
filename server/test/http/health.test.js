import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { dropDatabase } from '../../dev/database.js';
import { createTestServer } from '../support/createTestServer.js';

describe('GET /health', () => {
  it('responds 200 when the database is reachable', async (testContext) => {
    const { client } = await createTestServer(testContext);

    const response = await client.get('/health');

    assert.deepEqual([response.status, response.body], [200, { status: 'ok' }]);
  });

  it('responds 503 without the database', async (testContext) => {
    const { client, databaseUrl } = await createTestServer(testContext);
    await dropDatabase(databaseUrl);

    const response = await client.get('/health');

    assert.deepEqual([response.status, response.body.error.code], [503, 'service_unavailable']);
  });
});
