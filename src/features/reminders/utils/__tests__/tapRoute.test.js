import { buildDoseLog, buildPillSchedule, buildSchedule } from '@test/factories';

import { getTapRoute } from '../tapRoute';

const MONDAY_DOSE_ROUTE = { name: 'DoseForm', params: { dueDate: '2027-01-11' } };

function getRoute({
  kind = 'medication',
  schedule = buildSchedule(),
  doseLogs = [],
  time = '08:00',
  deliveredAt = '2027-01-11T08:00',
  now = deliveredAt,
}) {
  const tap = { kind, time, deliveredAt: new Date(deliveredAt) };
  return getTapRoute({ tap, schedules: [schedule], doseLogs, now: new Date(now) });
}

it.each([
  ['water', 'WaterForm'],
  ['meal', 'MealForm'],
  ['movement', 'MovementForm'],
  ['wellbeing', 'CheckinForm'],
])('opens a %s reminder in %s', (kind, expectedName) => {
  expect(getRoute({ kind })).toEqual({ name: expectedName });
});

it('opens the notified dose while it is still due two days later', () => {
  expect(getRoute({ now: '2027-01-13T12:00' })).toEqual(MONDAY_DOSE_ROUTE);
});

it('opens a dose that has been logged since, and not the next one', () => {
  expect(getRoute({ doseLogs: [buildDoseLog()] })).toEqual(MONDAY_DOSE_ROUTE);
});

it('opens the evening dose when its notification is delivered after midnight', () => {
  const route = getRoute({
    schedule: buildPillSchedule({ time: '23:45' }),
    time: '23:45',
    deliveredAt: '2027-01-12T00:20',
  });

  expect(route).toEqual(MONDAY_DOSE_ROUTE);
});

it('opens that day’s dose when its notification arrives early after travelling west', () => {
  expect(getRoute({ deliveredAt: '2027-01-11T03:00' })).toEqual(MONDAY_DOSE_ROUTE);
});

it.each([
  ['the dose is missed', { now: '2027-01-15T08:00' }],
  [
    'a later dose is due',
    { schedule: buildPillSchedule(), doseLogs: [buildDoseLog()], now: '2027-01-12T08:30' },
  ],
  ['the dose has moved to another day', { schedule: buildSchedule({ weekday: 3 }) }],
  ['the medication is paused', { schedule: buildSchedule({ endDate: '2027-01-10' }) }],
])('opens the Medication screen when %s', (_description, options) => {
  expect(getRoute(options)).toEqual({ name: 'Medication' });
});
