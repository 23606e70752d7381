import { isOccurrenceLogged, listDoseOccurrences } from '@/features/medication/utils/occurrences';
import { sortBy } from '@/shared/utils/arrays';
import { getLocalDate, getLocalTime, getTimestampTime, getWeekday } from '@/shared/utils/dates';

/**
 * @typedef {object} TodayReminder
 * @property {import('../schema').Reminder} reminder
 * @property {string} time The next time today, or the last one when none remains.
 * @property {number} remainingCount
 * @property {boolean} isLogged Whether it is for a dose that has been logged.
 */

/** @returns {TodayReminder[]} The enabled reminders that fall on today: upcoming ones first, by time. */
export function listTodayReminders({ reminders, schedules, doseLogs, now }) {
  const today = getLocalDate(now);
  const occurrences = listDoseOccurrences({ schedules, doseLogs, startDate: today, endDate: today, now });

  function listTimes({ kind, times, weekdays }) {
    if (kind === 'medication') return occurrences.map((occurrence) => getTimestampTime(occurrence.dueAt));
    return weekdays.includes(getWeekday(today)) ? times : [];
  }

  const items = reminders.flatMap((reminder) => {
    const times = listTimes(reminder);
    if (!reminder.enabled || times.length === 0) return [];

    const isLogged = reminder.kind === 'medication' && occurrences.some(isOccurrenceLogged);
    const remainingTimes = isLogged ? [] : times.filter((time) => time > getLocalTime(now));
    return [
      { reminder, time: remainingTimes[0] ?? times.at(-1), remainingCount: remainingTimes.length, isLogged },
    ];
  });
  const itemsByTime = sortBy(items, (item) => item.time);
  return sortBy(itemsByTime, (item) => item.remainingCount === 0);
}
