import { isOccurrenceLogged, listDoseOccurrences } from '@/features/medication/utils/occurrences';
import { findActiveSchedule } from '@/features/medication/utils/schedules';
import {
  addDays,
  DAYS_PER_WEEK,
  getLatestDate,
  getLocalDate,
  getTimestampTime,
  getWeekday,
  WEEKDAYS,
} from '@/shared/utils/dates';

import { listRepeatingTriggers } from './repeatingTriggers';

const PLANNED_DAYS = 26 * DAYS_PER_WEEK;

/** Returns the date of the last dated trigger that may be scheduled. */
export function getLastPlannedDate(schedules, today) {
  return addDays(getLatestDate([today, findActiveSchedule(schedules)?.startDate]), PLANNED_DAYS);
}

/**
 * Lists triggers that fire for the unlogged doses to come, and for nothing else. A repeating trigger
 * works for as long as the app stays closed, but it has no start date and cannot skip a dose. So a
 * weekday gets dated triggers instead while it has a dose logged early or a date before the start.
 *
 * @returns {import('@/services/reminderScheduler/createQueuedScheduler').Trigger[]} Repeating
 *   triggers, then dated ones from the earliest.
 */
export function listDoseTriggers({ schedules, doseLogs, now }) {
  const schedule = findActiveSchedule(schedules);
  if (!schedule) return [];

  const today = getLocalDate(now);
  const range = { startDate: today, endDate: getLastPlannedDate(schedules, today) };
  const listUpcomingOccurrences = (sourceSchedules) =>
    listDoseOccurrences({ schedules: sourceSchedules, doseLogs, ...range, now }).filter(
      (occurrence) => new Date(occurrence.dueAt) > now,
    );

  // Repeating triggers behave like the same schedule starting today.
  const datedWeekdays = listUpcomingOccurrences([{ ...schedule, startDate: today }])
    .filter((occurrence) => occurrence.dueDate < schedule.startDate || isOccurrenceLogged(occurrence))
    .map((occurrence) => getWeekday(occurrence.dueDate));
  const doseWeekdays = schedule.frequency === 'weekly' ? [schedule.weekday] : WEEKDAYS;
  const repeatingWeekdays = doseWeekdays.filter((weekday) => !datedWeekdays.includes(weekday));

  const hasRepeatingTrigger = ({ scheduleId, dueDate }) =>
    scheduleId === schedule.id && repeatingWeekdays.includes(getWeekday(dueDate));
  const datedTriggers = listUpcomingOccurrences(schedules)
    .filter((occurrence) => !isOccurrenceLogged(occurrence) && !hasRepeatingTrigger(occurrence))
    .map(({ dueDate, dueAt }) => ({ type: 'date', date: dueDate, time: getTimestampTime(dueAt) }));

  return [
    ...listRepeatingTriggers({ times: [schedule.time], weekdays: repeatingWeekdays }),
    ...datedTriggers,
  ];
}
