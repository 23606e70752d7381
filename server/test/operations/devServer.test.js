import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { TEST_LOGINS } from '../../dev/testLogins.js';
import { getOutcome } from '../support/responses.js';
import { spawnServer } from '../support/spawnServer.js';
import { startSmtpServer } from '../support/startSmtpServer.js';
import { startTcpProxy } from '../support/startTcpProxy.js';
import { TEST_DATABASE_URL } from '../support/testDatabase.js';

function spawnDevServer(testContext, environment) {
  return spawnServer(testContext, {
    entryPath: 'dev/index.js',
    environment: { DATABASE_URL: TEST_DATABASE_URL, ...environment },
  });
}

async function logInAndReadTier(api, credentials) {
  const { body: session } = await api.logIn(credentials);
  const { body: account } = await api.getAccount(session);
  return account.entitlement.pro ? 'pro' : 'free';
}

describe('the development server', () => {
  it('seeds a free and a Pro login', async (testContext) => {
    const api = await spawnDevServer(testContext).waitForApi();

    const tiers = [
      await logInAndReadTier(api, TEST_LOGINS.free),
      await logInAndReadTier(api, TEST_LOGINS.pro),
    ];

    assert.deepEqual(tiers, ['free', 'pro']);
  });

  it('prints the code of each email', async (testContext) => {
    const server = spawnDevServer(testContext);
    const api = await server.waitForApi();

    await api.sendEmailLink();

    const [, code] = await server.waitForOutput(/code is (\d{8})/);
    assert.equal(getOutcome(await api.verifyCode(code)), '200');
  });

  it('sends real email when SMTP_URL is set', async (testContext) => {
    const { url, inbox } = await startSmtpServer(testContext);
    const api = await spawnDevServer(testContext, { SMTP_URL: url }).waitForApi();

    await api.sendEmailLink('smtp@example.test');

    assert.equal(inbox[0].to.text, 'smtp@example.test');
  });

  it('exits with one line that names DATABASE_URL when the database is unreachable', async (testContext) => {
    const database = await startTcpProxy(testContext, TEST_DATABASE_URL);
    database.startOutage();

    const { exitCode, stderr } = await spawnDevServer(testContext, {
      DATABASE_URL: database.url,
    }).waitForExit();

    assert.equal(exitCode, 1);
    assert.match(stderr, /^Cannot open the database .* DATABASE_URL\.\n$/);
  });
});
