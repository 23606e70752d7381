import { countDaysBetween, DAYS_PER_WEEK, getTimestampDate } from '@/shared/utils/dates';
import {
  formatCount,
  formatDateInSentence,
  formatRelativeDate,
  formatTime,
  formatTimestampTime,
  formatWeekday,
  joinDetails,
} from '@/shared/utils/format';
import { findOption } from '@/shared/utils/options';

import { getNextDueDate } from './occurrences';
import { INJECTION_SITE_OPTIONS } from '../constants/injectionSites';
import { ROUTINE_OPTIONS } from '../constants/routines';

export function getRoutineOption({ form, frequency }) {
  return ROUTINE_OPTIONS.find((option) => option.form === form && option.frequency === frequency);
}

/** Returns the name and strength as typed, with the routine in place of a missing name. */
export function describeMedication(schedule) {
  return joinDetails([schedule.name ?? getRoutineOption(schedule).label, schedule.doseStrength]);
}

/** Returns text such as "Mondays at 8:00 AM". */
export function describeScheduleTiming({ frequency, weekday, time }) {
  const daysText = frequency === 'weekly' ? `${formatWeekday(weekday)}s` : 'Every day';
  return `${daysText} at ${formatTime(time)}`;
}

/** Names the first dose day and not `startDate`, which after an edit can be any weekday. */
export function describeScheduleStart(schedule, today) {
  return `Starts ${formatDateInSentence(getNextDueDate(schedule, today), today)}`;
}

/** Returns text such as "Today, 8:00 AM" or "Mon, Jan 18, 8:00 AM". */
export function describeOccurrence({ dueDate, dueAt }, today) {
  return `${formatRelativeDate(dueDate, today)}, ${formatTimestampTime(dueAt)}`;
}

/** Returns text such as "today at 8:04 AM" or "on Jan 4 at 8:04 AM". */
export function describeTakenTime({ takenAt }, today) {
  return `${formatDateInSentence(getTimestampDate(takenAt), today)} at ${formatTimestampTime(takenAt)}`;
}

export function describeSkippedDose({ dueDate }, today) {
  const doseText =
    dueDate === today ? 'Today’s dose' : `The dose due ${formatDateInSentence(dueDate, today)}`;
  return `${doseText} is logged as skipped`;
}

export function getSiteLabel(site) {
  return findOption(INJECTION_SITE_OPTIONS, site)?.label ?? site;
}

export function describeSiteUse(lastUsedDate, today) {
  if (!lastUsedDate) return 'Not used before';

  const dayCount = countDaysBetween(lastUsedDate, today);
  const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
  const elapsedText = weekCount > 0 ? formatCount(weekCount, 'week') : formatCount(dayCount, 'day');
  return joinDetails([
    `Last used ${formatDateInSentence(lastUsedDate, today)}`,
    dayCount > 1 && `${elapsedText} ago`,
  ]);
}
