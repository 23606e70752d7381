import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { replaceDatabaseName } from '../../dev/database.js';
import { createTestServer } from '../support/createTestServer.js';
import { getOutcome } from '../support/responses.js';
import { TEST_DATABASE_URL } from '../support/testDatabase.js';

describe('GET /health', () => {
  it('responds 200 when the database is reachable', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const response = await api.http.get('/health');

    assert.deepEqual([response.status, response.body], [200, { status: 'ok' }]);
  });

  it('responds 503 without the database', async (testContext) => {
    const environment = { DATABASE_URL: replaceDatabaseName(TEST_DATABASE_URL, 'evenpace_test_missing') };
    const { api } = await createTestServer(testContext, { environment });

    const response = await api.http.get('/health');

    assert.equal(getOutcome(response), '503 service_unavailable');
  });
});
