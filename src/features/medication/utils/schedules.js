import { addDays, getEarliestDate, getLatestDate } from '@/shared/utils/dates';

import { getDoseLogDate } from './doseLogs';

/** Returns undefined while the medication is paused. */
export function findActiveSchedule(schedules) {
  return schedules.find((schedule) => schedule.endDate === null);
}

/** Returns the schedule whose name and strength describe a dose taken on `date`. */
export function findScheduleOn(schedules, date) {
  return schedules.findLast((schedule) => schedule.startDate <= date) ?? schedules[0];
}

/** Unlike findScheduleOn, returns undefined before the first schedule and during a pause. */
export function findScheduleInEffect(schedules, date) {
  return schedules.find(
    ({ startDate, endDate }) => startDate <= date && (endDate === null || date <= endDate),
  );
}

/** Returns the first date that a change may affect. Past dates, and today once it is logged, are history. */
function getFirstChangeableDate({ doseLogs, today }) {
  return doseLogs.some((log) => log.dueDate === today) ? addDays(today, 1) : today;
}

/** Returns the first date the user may pick for a new routine: never a day on which a dose was logged. */
export function getEarliestStartDate({ doseLogs, today }) {
  const hasLoggedToday = doseLogs.some((log) => getDoseLogDate(log) === today);
  return hasLoggedToday ? addDays(today, 1) : getFirstChangeableDate({ doseLogs, today });
}

/** Returns `schedules` with no dose left to come. */
export function endSchedules({ schedules, doseLogs, today }) {
  const lastDate = addDays(getFirstChangeableDate({ doseLogs, today }), -1);
  return schedules.map((schedule) => ({
    ...schedule,
    endDate: getEarliestDate([schedule.endDate, lastDate]),
  }));
}

/**
 * Returns `schedules` with `newSchedule` as the active one. Without a `startDate` it takes over as soon
 * as possible, but not before the start that the user already chose for the schedule it replaces.
 */
export function replaceActiveSchedule({ schedules, doseLogs, newSchedule, today }) {
  const startDate = getLatestDate([
    newSchedule.startDate ?? findActiveSchedule(schedules)?.startDate,
    getFirstChangeableDate({ doseLogs, today }),
  ]);
  const pastSchedules = endSchedules({ schedules, doseLogs, today }).filter(
    (schedule) => schedule.startDate <= schedule.endDate,
  );
  return [...pastSchedules, { ...newSchedule, startDate, endDate: null }];
}
