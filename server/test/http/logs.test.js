import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { createUser, receiveEmailLink } from '../support/callers.js';
import { EMAIL, PASSWORD } from '../support/createApiClient.js';
import { createTestServer } from '../support/createTestServer.js';

describe('the request log', () => {
  it('holds only the method, path and status of a request', async (testContext) => {
    const { api, logs } = await createTestServer(testContext);
    const session = await createUser(api);

    await api.getAccount(session).query({ token: 'private' });

    const { time, pid, hostname, responseTime, ...fields } = logs.at(-1);
    assert.deepEqual(fields, {
      level: 30,
      req: { method: 'GET', path: '/account' },
      res: { statusCode: 200 },
      msg: 'request completed',
    });
  });

  it('holds no status for a request that the client abandons', { timeout: 30_000 }, async (testContext) => {
    const { api, pool, logs } = await createTestServer(testContext);
    const request = api.http.get('/health');
    testContext.mock.method(pool, 'query', () => new Promise(() => request.abort()));

    await assert.rejects(request);
    while (logs.length === 0) await waitForNextTurn(null, { signal: testContext.signal });

    assert.deepEqual([logs[0].msg, logs[0].res], ['request aborted', undefined]);
  });

  it('holds no address, password, code or token after signing in', async (testContext) => {
    const { api, inbox, logs } = await createTestServer(testContext);
    await createUser(api);
    const { code, token } = await receiveEmailLink({ api, inbox });

    const { body: session } = await api.verifyCode(code);
    await api.getAccount(session);
    await api.refreshTokens(session);

    const secrets = [EMAIL, PASSWORD, code, token, session.accessToken, session.refreshToken];
    assert.deepEqual(
      secrets.filter((secret) => JSON.stringify(logs).includes(secret)),
      [],
    );
  });

  it('holds no part of a malformed body', async (testContext) => {
    const { api, logs } = await createTestServer(testContext);

    await api.http.post('/auth/login').type('json').send('{"password": private}').expect(400);

    assert.doesNotMatch(JSON.stringify(logs), /private/);
  });

  it('holds the code of a database error, but not its message', async (testContext) => {
    const { api, pool, logs } = await createTestServer(testContext);
    const { query } = pool;
    testContext.mock.method(pool, 'query', () => query('SELECT $1::integer', ['private value']));

    await api.http.get('/health');

    assert.deepEqual([logs.at(-1).level, logs.at(-1).err.code], [50, '22P02']);
    assert.doesNotMatch(JSON.stringify(logs), /private value/);
  });
});
