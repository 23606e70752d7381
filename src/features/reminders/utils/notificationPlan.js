import { sumBy } from '@/shared/utils/arrays';

import { listDoseTriggers } from './doseTriggers';
import { getKindOption, sortReminders } from './reminders';
import { listRepeatingTriggers } from './repeatingTriggers';

/** Kept free for dated dose triggers, so that logging a dose early never displaces another reminder. */
const RESERVED_DOSE_TRIGGER_COUNT = 14;

function findEnabledMedicationReminder(reminders) {
  return reminders.find((reminder) => reminder.enabled && reminder.kind === 'medication');
}

export function getNotificationContent({ kind, label }) {
  const { title, body } = getKindOption(kind).notification;
  return { title: label || title, body };
}

/** Splits the enabled reminders other than medication by whether all their triggers fit the device's limit. */
export function partitionByLimit({ reminders, maxPendingCount }) {
  const reservedCount = findEnabledMedicationReminder(reminders) ? RESERVED_DOSE_TRIGGER_COUNT : 0;
  const candidates = reminders.filter((reminder) => reminder.enabled && reminder.kind !== 'medication');
  const fittingReminders = [];
  const excessReminders = [];
  let freeCount = maxPendingCount - reservedCount;

  for (const reminder of sortReminders(candidates)) {
    const triggerCount = listRepeatingTriggers(reminder).length;
    if (triggerCount <= freeCount) {
      fittingReminders.push(reminder);
      freeCount -= triggerCount;
    } else {
      excessReminders.push(reminder);
    }
  }
  return { fittingReminders, excessReminders };
}

function planReminder(reminder, triggers) {
  return { id: reminder.id, kind: reminder.kind, ...getNotificationContent(reminder), triggers };
}

/** @returns {import('@/services/reminderScheduler/createQueuedScheduler').PlannedReminder[]} Medication first. */
export function planNotifications({ reminders, schedules, doseLogs, maxPendingCount, now }) {
  const { fittingReminders } = partitionByLimit({ reminders, maxPendingCount });
  const otherPlans = fittingReminders.map((reminder) =>
    planReminder(reminder, listRepeatingTriggers(reminder)),
  );
  const medicationReminder = findEnabledMedicationReminder(reminders);
  if (!medicationReminder) return otherPlans;

  const freeCount = maxPendingCount - sumBy(otherPlans, (plan) => plan.triggers.length);
  const doseTriggers = listDoseTriggers({ schedules, doseLogs, now }).slice(0, freeCount);
  return [planReminder(medicationReminder, doseTriggers), ...otherPlans];
}
