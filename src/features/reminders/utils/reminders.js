import { isOccurrenceLogged, listDoseOccurrences } from '@/features/medication/utils/occurrences';
import { isProteinAndWaterGuidanceSuitable } from '@/features/profile/utils/defaultTargets';
import { sortBy } from '@/shared/utils/arrays';
import { getLocalDate, getLocalTime, getTimestampTime, getWeekday } from '@/shared/utils/dates';
import { findOption } from '@/shared/utils/options';

import { KIND_OPTIONS } from '../constants/kinds';
import { MEDICATION_REMINDER_ID } from '../constants/reminders';

export function areItemsUnique(items) {
  return new Set(items).size === items.length;
}

export function getKindOption(kind) {
  return findOption(KIND_OPTIONS, kind);
}

/**
 * Omitted fields come from the preset of `kind`. A medication reminder ignores `id` and the timing.
 *
 * @returns {import('../schema').Reminder}
 */
export function createReminder({ id, kind, label = null, enabled = true, ...timing }) {
  const { preset } = getKindOption(kind);
  if (kind === 'medication') return { id: MEDICATION_REMINDER_ID, kind, label, enabled, ...preset };

  const { times, weekdays } = { ...preset, ...timing };
  return { id, kind, label, enabled, times: [...times].sort(), weekdays };
}

/** Lists the kinds that have no reminder yet, except water for a user whose clinician limits it. */
export function listSuggestedKinds({ reminders, profile }) {
  return KIND_OPTIONS.map((option) => option.value)
    .filter((kind) => !reminders.some((reminder) => reminder.kind === kind))
    .filter((kind) => kind !== 'water' || isProteinAndWaterGuidanceSuitable(profile));
}

/** Orders by kind, medication first, and then by first time. This is also the scheduling priority. */
export function sortReminders(reminders) {
  const remindersByTime = sortBy(reminders, (reminder) => reminder.times[0] ?? '');
  return sortBy(remindersByTime, (reminder) => KIND_OPTIONS.indexOf(getKindOption(reminder.kind)));
}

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
