import { isProteinAndWaterGuidanceSuitable } from '@/features/profile/utils/defaultTargets';
import { sortBy } from '@/shared/utils/arrays';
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
