import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createProUser, createUser } from '../support/callers.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome } from '../support/responses.js';
import { readDatabase } from '../support/testDatabase.js';

describe('DELETE /account', () => {
  it('revokes both tokens at once', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);

    await api.deleteAccount(session).expect(204);

    const responses = [await api.getAccount(session), await api.refreshTokens(session)];
    assert.deepEqual(countOutcomes(responses), { '401 unauthorized': 2 });
  });

  it('leaves no row but the counters of IP addresses', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createProUser(api);
    await api.askCoach(session).expect(200);
    await api.sendEmailLink().expect(202);
    await api.logIn({ password: 'incorrect' });

    await api.deleteAccount(session);

    const { rate_limits: counters, ...otherTables } = await readDatabase();
    assert.deepEqual(otherTables, {});
    assert.deepEqual(
      counters.filter((counter) => counter.email_hash !== ''),
      [],
    );
  });

  it('leaves other accounts', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);
    const otherSession = await createUser(api, { email: 'other@example.test' });

    await api.deleteAccount(session);

    assert.equal(getOutcome(await api.getAccount(otherSession)), '200');
  });
});
