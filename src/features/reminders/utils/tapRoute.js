import { listDoseOccurrences } from '@/features/medication/utils/occurrences';
import {
  addDays,
  combineDateAndTime,
  countMinutesBetween,
  getLocalDate,
  MINUTES_PER_HOUR,
} from '@/shared/utils/dates';

import { getKindOption } from './reminders';

const HALF_DAY_MINUTES = 12 * MINUTES_PER_HOUR;

/** Android can deliver a late-evening notification after midnight. */
function getTriggerDate({ time, deliveredAt }) {
  const date = getLocalDate(deliveredAt);
  const minutesUntilTrigger = countMinutesBetween(deliveredAt, combineDateAndTime(date, time));
  return minutesUntilTrigger > HALF_DAY_MINUTES ? addDays(date, -1) : date;
}

/** Returns the `name` and `params` of the route that a NotificationTap opens. */
export function getTapRoute({ tap, schedules, doseLogs, now }) {
  const { formRoute } = getKindOption(tap.kind);
  if (tap.kind !== 'medication') return { name: formRoute };

  const dueDate = getTriggerDate(tap);
  const range = { startDate: dueDate, endDate: getLocalDate(now) };
  const latestOccurrence = listDoseOccurrences({ schedules, doseLogs, ...range, now }).findLast(
    (occurrence) => occurrence.dueDate === dueDate || new Date(occurrence.dueAt) <= now,
  );
  // An outdated notification must not lead the user to log the current dose as an earlier one.
  const isCurrent = latestOccurrence?.dueDate === dueDate && latestOccurrence.status !== 'missed';
  return isCurrent ? { name: formRoute, params: { dueDate } } : { name: 'Medication' };
}
