import assert from 'node:assert/strict';
import { createServer } from 'node:net';
import { describe, it } from 'node:test';

import { MINUTE_MS } from '../../src/durations.js';
import { createUser, receiveEmailLink } from '../support/callers.js';
import { createTestServer } from '../support/createTestServer.js';
import { listenOnLoopback } from '../support/listenOnLoopback.js';
import { countOutcomes, getOutcome, sendConcurrently } from '../support/responses.js';
import { startSmtpServer } from '../support/startSmtpServer.js';
import { startTcpProxy } from '../support/startTcpProxy.js';
import { startTerminatingDatabase } from '../support/startTerminatingDatabase.js';
import { readTable, TEST_DATABASE_URL } from '../support/testDatabase.js';

const APP_REQUEST_TIMEOUT_MS = 15_000;

async function createServerWithDatabaseProxy(testContext) {
  const proxy = await startTcpProxy(testContext, TEST_DATABASE_URL);
  const server = await createTestServer(testContext, { environment: { DATABASE_URL: proxy.url } });
  return { ...server, proxy };
}

async function createServerWithSmtpProxy(testContext) {
  const { url, inbox } = await startSmtpServer(testContext);
  const proxy = await startTcpProxy(testContext, url);
  const server = await createTestServer(testContext, { environment: { SMTP_URL: proxy.url } });
  return { ...server, inbox, proxy };
}

describe('a database outage', () => {
  it('gives 503 on every kind of route, and never 401', async (testContext) => {
    const { api, proxy } = await createServerWithDatabaseProxy(testContext);
    const session = await createUser(api);
    proxy.startOutage();

    const responses = await Promise.all([
      api.http.get('/health'),
      api.createVisitor(),
      api.logIn(),
      api.sendEmailLink(),
      api.refreshTokens(session),
      api.getAccount(session),
      api.setEntitlement(session.user.id),
      api.askCoach(session),
    ]);

    assert.deepEqual(countOutcomes(responses), { '503 service_unavailable': 8 });
  });

  it('ends without a restart and keeps sessions', async (testContext) => {
    const { api, proxy } = await createServerWithDatabaseProxy(testContext);
    const session = await createUser(api);
    proxy.startOutage();
    await sendConcurrently(20, () => api.refreshTokens(session).expect(503));

    proxy.endOutage();

    assert.equal(getOutcome(await api.refreshTokens(session)), '200');
  });

  it('rolls back a transaction that it interrupts', async (testContext) => {
    const { api, pool, proxy } = await createServerWithDatabaseProxy(testContext);
    await createUser(api);

    const result = pool.runTransaction(async (transaction) => {
      await transaction.query('DELETE FROM users');
      proxy.startOutage();
    });

    await assert.rejects(result, { status: 503 });
    assert.equal((await readTable('users')).length, 1);
  });

  it('gives 503 when PostgreSQL terminates the connection, as it does at shutdown', async (testContext) => {
    const { pool } = await createTestServer(testContext);

    const result = pool.query('SELECT pg_terminate_backend(pg_backend_pid())');

    await assert.rejects(result, { status: 503 });
  });

  it('gives 503 when a connection is terminated just as a transaction acquires it', async (testContext) => {
    const environment = { DATABASE_URL: await startTerminatingDatabase(testContext) };
    const { api } = await createTestServer(testContext, { environment });

    const response = await api.logIn();

    assert.equal(getOutcome(response), '503 service_unavailable');
  });
});

describe('an SMTP outage', () => {
  it('gives 503 email_unavailable', async (testContext) => {
    const { api, proxy } = await createServerWithSmtpProxy(testContext);
    proxy.startOutage();

    const response = await api.sendEmailLink();

    assert.equal(getOutcome(response), '503 email_unavailable');
  });

  it('lets the user retry as soon as it ends', async (testContext) => {
    const { api, proxy } = await createServerWithSmtpProxy(testContext);
    proxy.startOutage();
    await api.sendEmailLink().expect(503);

    proxy.endOutage();

    assert.equal(getOutcome(await api.sendEmailLink()), '202');
  });

  it('leaves the previous code valid', async (testContext) => {
    const { api, inbox, clock, proxy } = await createServerWithSmtpProxy(testContext);
    const { code } = await receiveEmailLink({ api, inbox });
    clock.advanceBy(MINUTE_MS);
    proxy.startOutage();

    await api.sendEmailLink().expect(503);

    assert.equal(getOutcome(await api.verifyCode(code)), '200');
  });

  it('gives 503 email_unavailable when the server accepts the connection and stalls', async (testContext) => {
    const host = await listenOnLoopback(testContext, createServer());
    const { api } = await createTestServer(testContext, { environment: { SMTP_URL: `smtp://${host}` } });

    const response = await api.sendEmailLink().timeout(APP_REQUEST_TIMEOUT_MS);

    assert.equal(getOutcome(response), '503 email_unavailable');
  });
});
