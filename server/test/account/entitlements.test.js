import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { MINUTE_MS } from '../../src/durations.js';
import { createProUser, createUser } from '../support/callers.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome } from '../support/responses.js';

describe('entitlements', () => {
  it('reports a new account as free', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);

    const { body } = await api.getAccount(session);

    assert.deepEqual(body.entitlement, { pro: false, expiresAt: null, source: 'none' });
  });

  it('grants Pro with the billing key', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);

    await api.setEntitlement(session.user.id, { expiresAt: '2030-02-15T13:00:00+01:00', source: 'store' });

    const { body } = await api.getAccount(session);
    assert.deepEqual(body.entitlement, { pro: true, expiresAt: '2030-02-15T12:00:00.000Z', source: 'store' });
  });

  it('ends Pro at the latest expiresAt it was given', async (testContext) => {
    const { api, clock } = await createTestServer(testContext);
    const session = await createProUser(api);
    await api.setEntitlement(session.user.id, { expiresAt: '2030-01-15T12:01:00Z' });
    clock.advanceBy(MINUTE_MS);

    const { body } = await api.getAccount(session);

    assert.equal(body.entitlement.pro, false);
  });

  it('does not let a user grant Pro to themselves', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);

    const response = await api.setEntitlement(session.user.id, {}, session);

    assert.equal(getOutcome(response), '403 invalid_billing_key');
  });

  it('responds 404 for an unknown user', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const response = await api.setEntitlement(randomUUID());

    assert.equal(getOutcome(response), '404 not_found');
  });

  it('refuses values that PostgreSQL cannot store', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const { user } = await createUser(api);

    const responses = [
      await api.setEntitlement('not-a-uuid'),
      await api.setEntitlement(user.id, { source: 'store\0' }),
      await api.setEntitlement(user.id, { expiresAt: '2030-12-31T23:59:60Z' }),
    ];

    assert.deepEqual(countOutcomes(responses), { '400 invalid_request': 3 });
  });
});
