import { buildDoseLog, buildPillSchedule, buildSchedule, TODAY } from '@test/factories';
import { setTimeZone } from '@test/timeZone';

import { listDoseOccurrences } from '../occurrences';

function getStatus({ schedule = buildSchedule(), doseLogs = [], dueDate = TODAY, now }) {
  return listDoseOccurrences({
    schedules: [schedule],
    doseLogs,
    startDate: dueDate,
    endDate: dueDate,
    now: new Date(now),
  })[0].status;
}

function listDueTimes(schedule, startDate, endDate) {
  const occurrences = listDoseOccurrences({
    schedules: [schedule],
    doseLogs: [],
    startDate,
    endDate,
    now: new Date(TODAY),
  });
  return occurrences.map((occurrence) => occurrence.dueAt);
}

it.each([
  ['2027-01-14T07:59', 'due'],
  ['2027-01-14T08:00', 'missed'],
])('reports a weekly dose at %s as %s', (now, expectedStatus) => {
  expect(getStatus({ now })).toBe(expectedStatus);
});

it.each([
  ['2027-01-12T07:59', 'due'],
  ['2027-01-12T08:00', 'missed'],
])('reports a daily dose at %s as %s', (now, expectedStatus) => {
  expect(getStatus({ schedule: buildPillSchedule(), now })).toBe(expectedStatus);
});

it('counts elapsed hours, not clock hours, across a daylight saving transition', () => {
  expect(getStatus({ schedule: buildPillSchedule(), dueDate: '2027-03-13', now: '2027-03-14T08:30' })).toBe(
    'due',
  );
});

it('matches a log of another schedule by its due date', () => {
  expect(getStatus({ doseLogs: [buildDoseLog({ scheduleId: null })], now: '2027-01-20T08:00' })).toBe(
    'taken',
  );
});

it('prefers a taken log to a skipped one on the same date', () => {
  const doseLogs = [buildDoseLog({ id: 'imported' }), buildDoseLog({ status: 'skipped' })];

  expect(getStatus({ doseLogs, now: '2027-01-20T08:00' })).toBe('taken');
});

it('keeps 09:00 in Berlin across the start of summer time', () => {
  setTimeZone('Europe/Berlin');

  expect(listDueTimes(buildSchedule({ time: '09:00' }), '2027-03-22', '2027-03-29')).toEqual([
    '2027-03-22T09:00:00+01:00',
    '2027-03-29T09:00:00+02:00',
  ]);
});

it('returns to 02:30 after the night that lacks that time', () => {
  expect(listDueTimes(buildPillSchedule({ time: '02:30' }), '2027-03-14', '2027-03-15')).toEqual([
    '2027-03-14T03:30:00-04:00',
    '2027-03-15T02:30:00-04:00',
  ]);
});

it('lists doses only from the start date to the end date of the schedule', () => {
  expect(listDueTimes(buildSchedule({ endDate: '2027-01-18' }), '2026-12-01', '2027-02-28')).toEqual([
    '2027-01-11T08:00:00-05:00',
    '2027-01-18T08:00:00-05:00',
  ]);
});
