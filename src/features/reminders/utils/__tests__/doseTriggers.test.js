import * as fc from 'fast-check';

import { isOccurrenceLogged, listDoseOccurrences } from '@/features/medication/utils/occurrences';
import { addDays, combineDateAndTime, getWeekday, listDates } from '@/shared/utils/dates';
import { buildDoseLog, buildPillSchedule, buildSchedule } from '@test/factories';
import { setTimeZone } from '@test/timeZone';

import { listDoseTriggers } from '../doseTriggers';

function listTriggers({ schedules, doseLogs = [], now = '2027-01-11T07:00' }) {
  return listDoseTriggers({ schedules, doseLogs, now: new Date(now) });
}

it('repeats a weekly dose without an end', () => {
  expect(listTriggers({ schedules: [buildSchedule()] })).toEqual([
    { type: 'weekly', weekday: 1, time: '08:00' },
  ]);
});

it('repeats a daily dose with one trigger', () => {
  expect(listTriggers({ schedules: [buildPillSchedule()] })).toEqual([{ type: 'daily', time: '08:00' }]);
});

it('lists nothing while the medication is paused', () => {
  expect(listTriggers({ schedules: [buildSchedule({ endDate: '2027-01-10' })] })).toEqual([]);
});

it('uses half a year of dated triggers for a Tuesday dose that starts in 8 days', () => {
  const triggers = listTriggers({ schedules: [buildSchedule({ weekday: 2, startDate: '2027-01-19' })] });

  expect([triggers[0], triggers.at(-1)]).toEqual([
    { type: 'date', date: '2027-01-19', time: '08:00' },
    { type: 'date', date: '2027-07-20', time: '08:00' },
  ]);
});

it('repeats as soon as the first firing would be the first dose', () => {
  const schedules = [buildSchedule({ weekday: 2, startDate: '2027-01-19' })];

  const triggers = listTriggers({ schedules, now: '2027-01-12T08:01' });

  expect(triggers).toEqual([{ type: 'weekly', weekday: 2, time: '08:00' }]);
});

it.each(['taken', 'skipped'])('omits a weekly dose that was %s early', (status) => {
  const triggers = listTriggers({ schedules: [buildSchedule()], doseLogs: [buildDoseLog({ status })] });

  expect(triggers[0]).toEqual({ type: 'date', date: '2027-01-18', time: '08:00' });
});

it('keeps repeating on the other six weekdays after a daily dose was taken early', () => {
  const triggers = listTriggers({ schedules: [buildPillSchedule()], doseLogs: [buildDoseLog()] });

  const weeklyTriggers = triggers.filter((trigger) => trigger.type === 'weekly');
  expect(weeklyTriggers.map((trigger) => trigger.weekday)).toEqual([2, 3, 4, 5, 6, 0]);
});

it('lists the dated triggers after the six repeating ones', () => {
  const triggers = listTriggers({ schedules: [buildPillSchedule()], doseLogs: [buildDoseLog()] });

  expect(triggers[6]).toEqual({ type: 'date', date: '2027-01-18', time: '08:00' });
});

it('repeats again once the time of a logged dose has passed', () => {
  const triggers = listTriggers({
    schedules: [buildPillSchedule()],
    doseLogs: [buildDoseLog()],
    now: '2027-01-11T08:01',
  });

  expect(triggers).toEqual([{ type: 'daily', time: '08:00' }]);
});

it('omits today when its dose is taken and the time then moves to the evening', () => {
  const schedules = [
    buildSchedule({ endDate: '2027-01-11' }),
    buildSchedule({ id: 'evening', time: '20:00', startDate: '2027-01-12' }),
  ];

  const triggers = listTriggers({ schedules, doseLogs: [buildDoseLog()], now: '2027-01-11T09:00' });

  expect(triggers[0]).toEqual({ type: 'date', date: '2027-01-18', time: '20:00' });
});

describe('with the app closed for eight weeks', () => {
  const scenarioArbitrary = fc.record({
    buildRoutine: fc.constantFrom(buildSchedule, buildPillSchedule),
    time: fc.constantFrom('00:15', '02:30', '08:00', '23:45'),
    currentTime: fc.constantFrom('00:00', '07:59', '08:00', '23:50'),
    elapsedDays: fc.integer({ min: 0, max: 6 }),
    startOffset: fc.integer({ min: -3, max: 20 }),
    logOffsets: fc.uniqueArray(fc.integer({ min: 0, max: 14 }), { maxLength: 4 }),
  });

  function listFiringInstants(triggers, dates) {
    return dates.flatMap((date) =>
      triggers
        .filter(
          (trigger) =>
            trigger.type === 'daily' || trigger.date === date || trigger.weekday === getWeekday(date),
        )
        .map((trigger) => combineDateAndTime(date, trigger.time)),
    );
  }

  // Each date is shortly before a daylight saving transition of its zone.
  it.each([
    ['America/New_York', '2027-03-08'],
    ['Europe/Berlin', '2027-10-25'],
    ['America/Santiago', '2027-08-30'],
  ])('fires once for each unlogged dose and at no other time in %s', (timeZone, firstDate) => {
    setTimeZone(timeZone);
    const property = fc.property(scenarioArbitrary, ({ buildRoutine, time, ...scenario }) => {
      const startDate = addDays(firstDate, scenario.elapsedDays);
      const endDate = addDays(startDate, 56);
      const now = combineDateAndTime(startDate, scenario.currentTime);
      const schedules = [buildRoutine({ time, startDate: addDays(startDate, scenario.startOffset) })];
      const doseLogs = scenario.logOffsets.map((offset) =>
        buildDoseLog({ dueDate: addDays(startDate, offset) }),
      );
      const isUpcoming = (instant) => instant > now;
      const doseInstants = listDoseOccurrences({ schedules, doseLogs, startDate, endDate, now })
        .filter((occurrence) => !isOccurrenceLogged(occurrence))
        .map((occurrence) => new Date(occurrence.dueAt));

      const triggers = listDoseTriggers({ schedules, doseLogs, now });

      const firingInstants = listFiringInstants(triggers, listDates(startDate, endDate));
      expect(firingInstants.filter(isUpcoming)).toEqual(doseInstants.filter(isUpcoming));
    });
    fc.assert(property, { seed: 2027, numRuns: 40 });
  });
});
