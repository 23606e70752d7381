import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { createUser, signInByEmail } from '../support/callers.js';
import { PASSWORD } from '../support/createApiClient.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome, sendConcurrently } from '../support/responses.js';

const NEW_PASSWORD = 'nine-patient-otters';

describe('PUT /account/password', () => {
  it('replaces the password', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);

    await api.setPassword(session, { password: NEW_PASSWORD, currentPassword: PASSWORD });

    const responses = [await api.logIn({ password: NEW_PASSWORD }), await api.logIn({ password: PASSWORD })];
    assert.deepEqual(responses.map(getOutcome), ['200', '403 invalid_credentials']);
  });

  it("ends every session but the caller's", async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);
    const { body: otherSession } = await api.logIn();

    await api.setPassword(session, { password: NEW_PASSWORD, currentPassword: PASSWORD });

    const responses = [await api.getAccount(session), await api.getAccount(otherSession)];
    assert.deepEqual(responses.map(getOutcome), ['200', '401 unauthorized']);
  });

  it('requires the current password after a password sign-in', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);

    const response = await api.setPassword(session, { password: NEW_PASSWORD });

    assert.equal(getOutcome(response), '403 current_password_required');
  });

  it('refuses an incorrect current password', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);

    const response = await api.setPassword(session, { password: NEW_PASSWORD, currentPassword: 'incorrect' });

    assert.equal(getOutcome(response), '403 invalid_credentials');
  });

  it('allows 10 guesses at the current password an hour', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);
    const body = { password: NEW_PASSWORD, currentPassword: 'incorrect' };

    const responses = await sendConcurrently(11, () => api.setPassword(session, body));

    assert.deepEqual(countOutcomes(responses), { '403 invalid_credentials': 10, '429 rate_limited': 1 });
  });

  it('refuses a common password', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);

    const response = await api.setPassword(session, { password: 'password', currentPassword: PASSWORD });

    assert.equal(getOutcome(response), '400 password_too_common');
  });

  for (const [elapsedMinutes, expectedOutcome] of [
    [14, '204'],
    [15, '403 current_password_required'],
  ]) {
    it(`responds ${expectedOutcome} to a reset ${elapsedMinutes} minutes after an email sign-in`, async (testContext) => {
      const { api, inbox, clock } = await createTestServer(testContext);
      const session = await signInByEmail({ api, inbox });
      await api.setPassword(session, { password: PASSWORD }).expect(204);
      clock.advanceBy(elapsedMinutes * MINUTE_MS);
      const { body: tokens } = await api.refreshTokens(session);

      const response = await api.setPassword(tokens, { password: NEW_PASSWORD });

      assert.equal(getOutcome(response), expectedOutcome);
    });
  }

  it('sets a first password at any time', async (testContext) => {
    const { api, inbox, clock } = await createTestServer(testContext);
    const session = await signInByEmail({ api, inbox });
    clock.advanceBy(DAY_MS);
    const { body: tokens } = await api.refreshTokens(session);

    await api.setPassword(tokens, { password: NEW_PASSWORD });

    const { body: account } = await api.getAccount(tokens);
    assert.equal(account.user.hasPassword, true);
  });
});
