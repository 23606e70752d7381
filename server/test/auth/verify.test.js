import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MINUTE_MS, SECOND_MS } from '../../src/durations.js';
import { createUser, receiveEmailLink } from '../support/callers.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome, sendConcurrently } from '../support/responses.js';

function getIncorrectCode(code) {
  return code === '00000000' ? '00000001' : '00000000';
}

describe('POST /auth/verify', () => {
  it('creates an account without a password from a token', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    const { token } = await receiveEmailLink({ api, inbox });

    const { body } = await api.verifyToken(token);

    assert.deepEqual([body.user.email, body.user.hasPassword], ['user@example.test', false]);
  });

  it('signs in to an existing account with a code', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    const { user } = await createUser(api);
    const { code } = await receiveEmailLink({ api, inbox });

    const { body } = await api.verifyCode(code, 'USER@example.test');

    assert.equal(body.user.id, user.id);
  });

  it('refuses a code that was sent to another address', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    const { code } = await receiveEmailLink({ api, inbox });
    await api.sendEmailLink('other@example.test');

    const response = await api.verifyCode(code, 'other@example.test');

    assert.equal(getOutcome(response), '403 invalid_code');
  });

  it('accepts a token once, even from simultaneous requests', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    const { token } = await receiveEmailLink({ api, inbox });

    const responses = await sendConcurrently(5, () => api.verifyToken(token));

    assert.deepEqual(countOutcomes(responses), { 200: 1, '403 invalid_link': 4 });
  });

  it('refuses the token once the code was used', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    const { code, token } = await receiveEmailLink({ api, inbox });
    await api.verifyCode(code);

    const response = await api.verifyToken(token);

    assert.equal(getOutcome(response), '403 invalid_link');
  });

  it('accepts the code for just under 10 minutes', async (testContext) => {
    const { api, inbox, clock } = await createTestServer(testContext);
    const { code } = await receiveEmailLink({ api, inbox });
    clock.advanceBy(10 * MINUTE_MS - SECOND_MS);

    const response = await api.verifyCode(code);

    assert.equal(response.status, 200);
  });

  it('refuses the code and the token after 10 minutes', async (testContext) => {
    const { api, inbox, clock } = await createTestServer(testContext);
    const { code, token } = await receiveEmailLink({ api, inbox });
    clock.advanceBy(10 * MINUTE_MS);

    const responses = [await api.verifyCode(code), await api.verifyToken(token)];

    assert.deepEqual(responses.map(getOutcome), ['403 invalid_code', '403 invalid_link']);
  });

  it('refuses an earlier token once a newer email was sent', async (testContext) => {
    const { api, inbox, clock } = await createTestServer(testContext);
    const { token } = await receiveEmailLink({ api, inbox });
    clock.advanceBy(MINUTE_MS);
    await receiveEmailLink({ api, inbox });

    const response = await api.verifyToken(token);

    assert.equal(getOutcome(response), '403 invalid_link');
  });

  it('accepts the code on the fifth attempt', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    const { code } = await receiveEmailLink({ api, inbox });
    await sendConcurrently(4, () => api.verifyCode(getIncorrectCode(code)));

    const response = await api.verifyCode(code);

    assert.equal(response.status, 200);
  });

  it('refuses the code on the sixth attempt', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    const { code } = await receiveEmailLink({ api, inbox });
    await sendConcurrently(5, () => api.verifyCode(getIncorrectCode(code)));

    const response = await api.verifyCode(code);

    assert.equal(getOutcome(response), '403 invalid_code');
  });

  it('keeps the token usable after a stranger exhausts the code attempts', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    const { code, token } = await receiveEmailLink({ api, inbox });
    await sendConcurrently(5, () => api.verifyCode(getIncorrectCode(code)));

    const response = await api.verifyToken(token);

    assert.equal(response.status, 200);
  });
});
