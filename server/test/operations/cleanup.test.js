import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { deleteExpiredRows, startCleanup } from '../../src/database/cleanup.js';
import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { createProUser, createUser, createVisitor } from '../support/callers.js';
import { createTestServer } from '../support/createTestServer.js';
import { readDatabase, readTable } from '../support/testDatabase.js';

async function fillEveryTable(api) {
  await createVisitor(api);
  await api.askCoach(await createProUser(api)).expect(200);
  await api.sendEmailLink().expect(202);
}

describe('deleteExpiredRows', () => {
  it('keeps rows that have not expired', async (testContext) => {
    const { api, pool, clock } = await createTestServer(testContext);
    await fillEveryTable(api);
    const rowsBefore = await readDatabase();

    await deleteExpiredRows(pool, clock.getNow());

    assert.deepEqual(await readDatabase(), rowsBefore);
  });

  it('leaves only users and entitlements after an idle year', async (testContext) => {
    const { api, pool, clock } = await createTestServer(testContext);
    await fillEveryTable(api);
    clock.advanceBy(365 * DAY_MS);

    await deleteExpiredRows(pool, clock.getNow());

    assert.deepEqual(Object.keys(await readDatabase()), ['entitlements', 'users']);
  });

  it("deletes a session's old refresh tokens, except the parent of the active one", async (testContext) => {
    const { api, pool, clock } = await createTestServer(testContext);
    const { body: parent } = await api.refreshTokens(await createUser(api));
    clock.advanceBy(29 * DAY_MS);
    await api.refreshTokens(parent);
    clock.advanceBy(2 * DAY_MS);

    await deleteExpiredRows(pool, clock.getNow());

    const tokens = await readTable('refresh_tokens');
    assert.deepEqual(tokens.map(({ generation }) => generation).sort(), [1, 2]);
  });
});

describe('startCleanup', () => {
  it('tries again 10 minutes after a failure', async (testContext) => {
    const { api, pool, clock, logger } = await createTestServer(testContext);
    await api.sendEmailLink().expect(202);
    testContext.mock.timers.enable({ apis: ['setInterval'] });
    testContext.mock.method(pool, 'query', () => Promise.reject(new Error('Outage')), { times: 1 });
    const stopCleanup = startCleanup({ pool, clock, logger });

    clock.advanceBy(10 * MINUTE_MS);
    testContext.mock.timers.tick(10 * MINUTE_MS);
    await stopCleanup();

    assert.deepEqual(await readTable('email_links'), []);
  });
});
