import { buildMovementEntry, buildTimestamp } from '@test/factories';

import { listCompletedSessions } from '../sessionHistory';

function buildSession({ date = '2027-01-04', ...overrides } = {}) {
  return {
    id: 'session',
    at: buildTimestamp(date, '09:00'),
    date,
    status: 'completed',
    minutes: 20,
    kcalEst: 133,
    ...overrides,
  };
}

it('orders a workout by the date that was corrected in the log', () => {
  const sessions = [buildSession({ id: 'first', date: '2027-01-02' }), buildSession({ id: 'second' })];
  const movementEntries = [
    buildMovementEntry({ id: 'second', date: '2026-12-31' }),
    buildMovementEntry({ id: 'first', date: '2027-01-02' }),
  ];

  const dates = listCompletedSessions(sessions, movementEntries).map((session) => session.date);

  expect(dates).toEqual(['2027-01-02', '2026-12-31']);
});

it('keeps the figures of a workout whose movement entry was deleted', () => {
  expect(listCompletedSessions([buildSession()], [])).toMatchObject([
    { minutes: 20, kcalEst: 133, isRemovedFromLog: true },
  ]);
});

it('omits an abandoned workout', () => {
  expect(listCompletedSessions([buildSession({ status: 'abandoned' })], [])).toEqual([]);
});
