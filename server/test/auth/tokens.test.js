import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { describe, it } from 'node:test';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/durations.js';
import { createUser, createVisitor } from '../support/callers.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome, sendConcurrently } from '../support/responses.js';
import { readTable } from '../support/testDatabase.js';

describe('an access token', () => {
  it('works for just under 15 minutes', async (testContext) => {
    const { api, clock } = await createTestServer(testContext);
    const session = await createUser(api);
    clock.advanceBy(15 * MINUTE_MS - SECOND_MS);

    const response = await api.getAccount(session);

    assert.equal(response.status, 200);
  });

  it('expires after 15 minutes', async (testContext) => {
    const { api, clock } = await createTestServer(testContext);
    const session = await createUser(api);
    clock.advanceBy(15 * MINUTE_MS);

    const response = await api.getAccount(session);

    assert.equal(getOutcome(response), '401 unauthorized');
  });

  it('is refused with the signature of another token', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const [header, payload] = (await createUser(api)).accessToken.split('.');
    const [, , signature] = (await createVisitor(api)).accessToken.split('.');

    const response = await api.getAccount({ accessToken: [header, payload, signature].join('.') });

    assert.equal(getOutcome(response), '401 unauthorized');
  });

  it('is refused when it is malformed or unsigned', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const [header, payload, signature] = (await createUser(api)).accessToken.split('.');
    const accessTokens = ['text', `${header}.text.${signature}`, `${header}.${payload}.`];

    const responses = await Promise.all(accessTokens.map((accessToken) => api.getAccount({ accessToken })));

    assert.deepEqual(countOutcomes(responses), { '401 unauthorized': 3 });
  });

  it('is required by every account, coach and workout route', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const responses = await Promise.all([
      api.http.get('/account'),
      api.http.delete('/account'),
      api.http.put('/account/password'),
      api.http.post('/coach'),
      api.http.post('/workouts/generate'),
    ]);

    assert.deepEqual(countOutcomes(responses), { '401 unauthorized': 5 });
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async (testContext) => {
    const { api, clock } = await createTestServer(testContext);
    const session = await createUser(api);
    clock.advanceBy(DAY_MS);

    const { body: tokens } = await api.refreshTokens(session);

    assert.equal(getOutcome(await api.getAccount(tokens)), '200');
  });

  it('rotates to a new 256-bit token', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);

    const { body: tokens } = await api.refreshTokens(session);

    assert.notEqual(tokens.refreshToken, session.refreshToken);
    assert.equal(Buffer.from(tokens.refreshToken, 'base64url').length, 32);
  });

  it('stores the token as its SHA-256', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const { refreshToken } = await createUser(api);

    const [row] = await readTable('refresh_tokens');
    assert.equal(row.token_hash, createHash('sha256').update(refreshToken).digest('base64url'));
  });

  it('refuses a token after 30 idle days', async (testContext) => {
    const { api, clock } = await createTestServer(testContext);
    const session = await createUser(api);
    clock.advanceBy(30 * DAY_MS);

    const response = await api.refreshTokens(session);

    assert.equal(getOutcome(response), '401 unauthorized');
  });

  it('restarts the 30 days at each refresh', async (testContext) => {
    const { api, clock } = await createTestServer(testContext);
    const session = await createUser(api);
    clock.advanceBy(29 * DAY_MS);
    const { body: tokens } = await api.refreshTokens(session);
    clock.advanceBy(29 * DAY_MS);

    const response = await api.refreshTokens(tokens);

    assert.equal(response.status, 200);
  });

  it('returns the active token again to a phone that lost the response', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);
    const { body: lostTokens } = await api.refreshTokens(session);

    const response = await api.refreshTokens(session);

    assert.deepEqual([response.status, response.body.refreshToken], [200, lostTokens.refreshToken]);
  });

  it('gives simultaneous requests one token', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);

    const responses = await sendConcurrently(8, () => api.refreshTokens(session).expect(200));

    assert.equal(new Set(responses.map(({ body }) => body.refreshToken)).size, 1);
  });

  it('revokes the session when a token older than the parent is presented', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const grandparent = await createUser(api);
    const { body: parent } = await api.refreshTokens(grandparent);
    const { body: active } = await api.refreshTokens(parent);

    const response = await api.refreshTokens(grandparent);

    const responses = [response, await api.refreshTokens(active), await api.getAccount(active)];
    assert.deepEqual(countOutcomes(responses), { '401 unauthorized': 3 });
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens at once', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);

    await api.logOut(session);

    const responses = [await api.getAccount(session), await api.refreshTokens(session)];
    assert.deepEqual(countOutcomes(responses), { '401 unauthorized': 2 });
  });

  it("leaves the user's other sessions", async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);
    const { body: otherSession } = await api.logIn();

    await api.logOut(session);

    assert.equal(getOutcome(await api.getAccount(otherSession)), '200');
  });

  it('responds 204 to an unknown token', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const response = await api.logOut({ refreshToken: 'unknown' });

    assert.equal(response.status, 204);
  });
});
