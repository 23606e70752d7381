import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MINUTE_MS } from '../../src/durations.js';
import { createUser, signInByEmail } from '../support/callers.js';
import { EMAIL } from '../support/createApiClient.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome, sendConcurrently } from '../support/responses.js';

function failLogin(api, { email = EMAIL, ipAddress = '192.0.2.1' } = {}) {
  return api.logIn({ email, password: 'incorrect' }).set('X-Forwarded-For', ipAddress);
}

const BEHIND_PROXY = { TRUSTED_PROXY_COUNT: '1' };

describe('POST /auth/login', () => {
  it('ignores the case of the address and the space around it', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const { user } = await createUser(api);

    const response = await api.logIn({ email: ' USER@example.test ' });

    assert.deepEqual(response.body.user, user);
  });

  it('accepts another Unicode encoding of the password', async (testContext) => {
    const { api } = await createTestServer(testContext);
    await createUser(api, { password: 'caf\u00e9-by-the-river' });

    const response = await api.logIn({ password: 'cafe\u0301-by-the-river' });

    assert.equal(response.status, 200);
  });

  it('refuses an incorrect password without using status 401', async (testContext) => {
    const { api } = await createTestServer(testContext);
    await createUser(api);

    const response = await failLogin(api);

    assert.equal(getOutcome(response), '403 invalid_credentials');
  });

  it('refuses any password for an account that has none', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    await signInByEmail({ api, inbox });

    const response = await api.logIn();

    assert.equal(getOutcome(response), '403 invalid_credentials');
  });

  it('responds identically for a known and an unknown address', async (testContext) => {
    const { api } = await createTestServer(testContext);
    await createUser(api);

    const known = await failLogin(api);
    const unknown = await failLogin(api, { email: 'unknown@example.test' });

    assert.deepEqual([unknown.status, unknown.text], [known.status, known.text]);
  });
});

describe('login limits', () => {
  it('allows 10 failures per address and IP, even when they are simultaneous', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const responses = await sendConcurrently(15, () => failLogin(api));

    assert.deepEqual(countOutcomes(responses), { '403 invalid_credentials': 10, '429 rate_limited': 5 });
  });

  it('allows 20 failures per address across IP addresses', async (testContext) => {
    const { api } = await createTestServer(testContext, { environment: BEHIND_PROXY });

    const responses = await sendConcurrently(21, (index) =>
      failLogin(api, { ipAddress: `192.0.2.${index}` }),
    );

    assert.deepEqual(countOutcomes(responses), { '403 invalid_credentials': 20, '429 rate_limited': 1 });
  });

  it('applies the configured limit per IP across addresses', async (testContext) => {
    const environment = { RATE_LIMIT_LOGIN_FAILURES_PER_IP: '3' };
    const { api } = await createTestServer(testContext, { environment });

    const responses = await sendConcurrently(4, (index) =>
      failLogin(api, { email: `${index}@example.test` }),
    );

    assert.deepEqual(countOutcomes(responses), { '403 invalid_credentials': 3, '429 rate_limited': 1 });
  });

  it('refuses even the correct password at the limit, and says when it resets', async (testContext) => {
    const { api } = await createTestServer(testContext);
    await createUser(api);
    await sendConcurrently(10, () => failLogin(api));

    const response = await api.logIn();

    assert.deepEqual([response.status, response.body.error.resetsAt], [429, '2030-01-15T12:10:00.000Z']);
  });

  it('resets after 10 minutes, however many attempts it refused', async (testContext) => {
    const { api, clock } = await createTestServer(testContext);
    await createUser(api);
    await sendConcurrently(25, () => failLogin(api));
    clock.advanceBy(10 * MINUTE_MS);

    const response = await api.logIn();

    assert.equal(response.status, 200);
  });

  it('does not count a successful login', async (testContext) => {
    const environment = { RATE_LIMIT_LOGIN_FAILURES_PER_EMAIL_AND_IP: '1' };
    const { api } = await createTestServer(testContext, { environment });
    await createUser(api);
    await api.logIn();

    const response = await api.logIn();

    assert.equal(response.status, 200);
  });

  it('ignores X-Forwarded-For unless a proxy is trusted', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const responses = await sendConcurrently(11, (index) =>
      failLogin(api, { ipAddress: `192.0.2.${index}` }),
    );

    assert.deepEqual(countOutcomes(responses), { '403 invalid_credentials': 10, '429 rate_limited': 1 });
  });

  it('counts the addresses of one IPv6 network together', async (testContext) => {
    const { api } = await createTestServer(testContext, { environment: BEHIND_PROXY });

    const responses = await sendConcurrently(11, (index) =>
      failLogin(api, { ipAddress: `2001:db8::${index}` }),
    );

    assert.deepEqual(countOutcomes(responses), { '403 invalid_credentials': 10, '429 rate_limited': 1 });
  });
});
