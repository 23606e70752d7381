import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createVisitor } from '../support/callers.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome, sendConcurrently } from '../support/responses.js';
import { readDatabase } from '../support/testDatabase.js';

const INSTALLATION_ID = '6f1f8a52-3c0d-4b7e-9a41-d2c5e8b70f13';

describe('POST /auth/visitor', () => {
  it('stores only a hash of the installation id and the IP address', async (testContext) => {
    const { api } = await createTestServer(testContext);

    await api.createVisitor(INSTALLATION_ID).expect(200);

    assert.doesNotMatch(JSON.stringify(await readDatabase()), /6f1f8a52|127\.0\.0\.1/);
  });

  it('allows 10 new installation ids an hour from one IP address', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const responses = await sendConcurrently(11, () => api.createVisitor());

    assert.deepEqual(countOutcomes(responses), { 200: 10, '429 rate_limited': 1 });
  });

  it('does not count a known installation id again', async (testContext) => {
    const { api } = await createTestServer(testContext, { environment: { RATE_LIMIT_VISITORS_PER_IP: '1' } });
    await api.createVisitor(INSTALLATION_ID);

    const response = await api.createVisitor(INSTALLATION_ID.toUpperCase());

    assert.equal(response.status, 200);
  });

  it('issues a token that cannot read an account', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const visitor = await createVisitor(api);

    const response = await api.getAccount(visitor);

    assert.equal(getOutcome(response), '403 account_required');
  });
});
