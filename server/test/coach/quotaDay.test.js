import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createQuotaService } from '../../src/coach/quota/quotaService.js';
import { HOUR_MS } from '../../src/durations.js';
import { createUser } from '../support/callers.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, sendConcurrently } from '../support/responses.js';
import { readTable } from '../support/testDatabase.js';

const HOURS_PER_WEEK = 7 * 24;

/** Returns the zone in which `now` is between 23:00 and midnight. Etc/GMT names have the opposite sign. */
function findZoneBeforeMidnight(now) {
  const offsetHours = ((35 - now.getUTCHours()) % 24) - 12;
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

describe('the day of a coach quota', () => {
  for (const [timeZone, expectedResetsAt] of [
    ['America/Los_Angeles', '2030-01-16T08:00:00.000Z'],
    ['Asia/Kolkata', '2030-01-15T18:30:00.000Z'],
    ['Pacific/Auckland', '2030-01-16T11:00:00.000Z'],
  ]) {
    it(`ends at local midnight in ${timeZone}`, async (testContext) => {
      const { api } = await createTestServer(testContext);

      const { body } = await api.askCoach(await createUser(api), { timeZone });

      assert.equal(body.usage.resetsAt, expectedResetsAt);
    });
  }

  it('ends at midnight UTC in a legacy zone that PostgreSQL lacks', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const { body } = await api.askCoach(await createUser(api), { timeZone: 'Canada/East-Saskatchewan' });

    assert.equal(body.usage.resetsAt, '2030-01-16T00:00:00.000Z');
  });

  it('accepts IANA names only', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);
    const timeZones = ['+05:00', 'UTC+5', 'Mars/Olympus', '', 'UTC\0'];

    const responses = await Promise.all(timeZones.map((timeZone) => api.askCoach(session, { timeZone })));

    assert.deepEqual(countOutcomes(responses), { '400 invalid_request': 5 });
  });

  it('keeps its end when the client claims a zone where tomorrow has begun', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);
    await sendConcurrently(10, () => api.askCoach(session));

    const response = await api.askCoach(session, { timeZone: 'Pacific/Kiritimati' });

    assert.deepEqual([response.status, response.body.error.resetsAt], [429, '2030-01-16T00:00:00.000Z']);
  });

  it('starts again at midnight', async (testContext) => {
    const { api, clock } = await createTestServer(testContext);
    const session = await createUser(api);
    await sendConcurrently(10, () => api.askCoach(session));
    clock.advanceBy(12 * HOUR_MS);
    const { body: tokens } = await api.refreshTokens(session);

    const { body } = await api.askCoach(tokens);

    assert.deepEqual(body.usage, { count: 1, limit: 10, resetsAt: '2030-01-17T00:00:00.000Z' });
  });

  it('gives 80 messages in a week to a client that claims every hour that midnight is near', async (testContext) => {
    const { api, pool, clock } = await createTestServer(testContext);
    await createUser(api);
    const [session] = await readTable('sessions');
    const { reserveMessage } = createQuotaService({ pool, clock });
    const claims = { sessionId: session.id };
    let grantedCount = 0;

    for (let hour = 0; hour < HOURS_PER_WEEK; hour += 1) {
      const timeZone = findZoneBeforeMidnight(clock.getNow());
      while ((await reserveMessage({ claims, timeZone })).isGranted) grantedCount += 1;
      clock.advanceBy(HOUR_MS);
    }

    assert.equal(grantedCount, 80);
  });
});
