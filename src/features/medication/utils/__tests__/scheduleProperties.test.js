import * as fc from 'fast-check';

import { addDays, createTimestamp, getLocalDate, getNextDateOnWeekday } from '@/shared/utils/dates';
import { buildPillSchedule, buildSchedule } from '@test/factories';
import { setTimeZone } from '@test/timeZone';

import { createScheduledDoseLog } from '../doseLogs';
import { getDoseOutlook } from '../doseOutlook';
import { listDoseOccurrences } from '../occurrences';
import { endSchedules, findActiveSchedule, getEarliestStartDate, replaceActiveSchedule } from '../schedules';

const MS_PER_HOUR = 3_600_000;
const RUN_OPTIONS = { seed: 2027, numRuns: 25 };

/** Each start is a few days before a daylight saving transition of its zone, if it has any. */
const ZONE_STARTS = [
  ['America/New_York', '2027-03-08'],
  ['Europe/Berlin', '2027-10-25'],
  ['Australia/Lord_Howe', '2027-03-29'],
  ['America/Santiago', '2027-08-30'],
  ['Asia/Kolkata', '2027-12-27'],
];

const stepArbitrary = fc.record({
  action: fc.constantFrom('take', 'take', 'skip', 'editTime', 'startWeekly', 'startDaily', 'pause'),
  elapsedHours: fc.integer({ min: 0, max: 60 }),
  time: fc.constantFrom('00:15', '02:30', '08:00', '23:45'),
  weekday: fc.integer({ min: 0, max: 6 }),
  delayDays: fc.constantFrom(0, 0, 1, 7),
});

function logNextDose(state, takenAt) {
  const [occurrence] = getDoseOutlook(state).candidates;
  if (!occurrence) return state;
  const doseLogs = [
    ...state.doseLogs,
    createScheduledDoseLog({ occurrence, schedule: state.schedules.at(-1), takenAt }),
  ];
  return {
    ...state,
    doseLogs: doseLogs.sort((first, second) => first.dueDate.localeCompare(second.dueDate)),
  };
}

function applyStep(state, { action, time, weekday, delayDays }) {
  const today = getLocalDate(state.now);
  const startDate = addDays(getEarliestStartDate({ ...state, today }), delayDays);
  const startSchedule = (newSchedule) => ({
    ...state,
    schedules: replaceActiveSchedule({ ...state, today, newSchedule }),
  });
  const actions = {
    take: () => logNextDose(state, createTimestamp(state.now)),
    skip: () => logNextDose(state, null),
    editTime: () => startSchedule({ ...state.schedules.at(-1), time, startDate: null }),
    startWeekly: () =>
      startSchedule(buildSchedule({ time, weekday, startDate: getNextDateOnWeekday(startDate, weekday) })),
    startDaily: () => startSchedule(buildPillSchedule({ time, startDate })),
    pause: () => ({ ...state, schedules: endSchedules({ ...state, today }) }),
  };
  return actions[action]();
}

describe.each(ZONE_STARTS)('any sequence of edits and logs in %s', (timeZone, startDate) => {
  function listOccurrences(state, endDate = addDays(getLocalDate(state.now), 30)) {
    return listDoseOccurrences({ ...state, startDate, endDate });
  }

  /** Calls `assertStep(before, after)` for each step. Both states have the same `now`. */
  function assertEveryStep(assertStep) {
    setTimeZone(timeZone);
    const property = fc.property(fc.array(stepArbitrary, { minLength: 12, maxLength: 20 }), (steps) => {
      let state = {
        schedules: [buildSchedule({ startDate })],
        doseLogs: [],
        now: new Date(`${startDate}T07:00`),
      };
      for (const step of steps) {
        const before = { ...state, now: new Date(state.now.getTime() + step.elapsedHours * MS_PER_HOUR) };
        state = applyStep(before, step);
        assertStep(before, state);
      }
    });
    fc.assert(property, RUN_OPTIONS);
  }

  it('yields at most one occurrence a day', () => {
    assertEveryStep((_before, after) => {
      const dueDates = listOccurrences(after).map((occurrence) => occurrence.dueDate);

      expect(dueDates).toEqual([...new Set(dueDates)]);
    });
  });

  it('changes no past occurrence', () => {
    assertEveryStep((before, after) => {
      const yesterday = addDays(getLocalDate(after.now), -1);

      expect(listOccurrences({ ...after, doseLogs: before.doseLogs }, yesterday)).toEqual(
        listOccurrences(before, yesterday),
      );
    });
  });

  it('never makes a taken dose due again', () => {
    assertEveryStep((_before, after) => {
      const takenDates = after.doseLogs.filter((log) => log.takenAt).map((log) => log.dueDate);
      const occurrences = [...listOccurrences(after), ...getDoseOutlook(after).candidates];

      expect(
        occurrences.filter(({ dueDate, status }) => takenDates.includes(dueDate) && status !== 'taken'),
      ).toEqual([]);
    });
  });

  it('has a next dose unless the medication is paused', () => {
    assertEveryStep((_before, after) => {
      const isPaused = !findActiveSchedule(after.schedules);

      expect(isPaused || getDoseOutlook(after).candidates.length > 0).toBe(true);
    });
  });
});
