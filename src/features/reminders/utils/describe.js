import { describeScheduleTiming } from '@/features/medication/utils/describe';
import { WEEKDAYS } from '@/shared/utils/dates';
import {
  formatDateInSentence,
  formatList,
  formatTime,
  formatWeekday,
  joinDetails,
} from '@/shared/utils/format';

import { getKindOption } from './reminders';

const MAX_LISTED_TIME_COUNT = 3;
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const WEEKEND = [6, 0];

export function getReminderTitle({ kind, label }) {
  return label ?? getKindOption(kind).title;
}

function hasSameItems(firstItems, secondItems) {
  return firstItems.length === secondItems.length && firstItems.every((item) => secondItems.includes(item));
}

function describeWeekdays(weekdays) {
  const omittedWeekdays = WEEKDAYS.filter((weekday) => !weekdays.includes(weekday));
  if (omittedWeekdays.length === 0) return 'Every day';
  if (omittedWeekdays.length === 1) return `Every day but ${formatWeekday(omittedWeekdays[0], 3)}`;
  if (hasSameItems(weekdays, MONDAY_TO_FRIDAY)) return 'Weekdays';
  if (hasSameItems(weekdays, WEEKEND)) return 'Weekends';
  if (weekdays.length === 1) return `${formatWeekday(weekdays[0])}s`;

  const orderedWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  return orderedWeekdays.map((weekday) => formatWeekday(weekday, 3)).join(', ');
}

/** Returns text such as "Weekdays at 12:30 PM and 6:30 PM". */
export function describeTiming({ times, weekdays }) {
  const days = describeWeekdays(weekdays);
  if (times.length <= MAX_LISTED_TIME_COUNT) return `${days} at ${formatList(times.map(formatTime))}`;
  return joinDetails([
    days,
    `${times.length} times from ${formatTime(times[0])} to ${formatTime(times.at(-1))}`,
  ]);
}

/** `schedule` is the active medication schedule, if any. */
export function describeDoseTiming(schedule, today) {
  if (!schedule) return 'Paused while no doses are scheduled';
  return joinDetails([
    describeScheduleTiming(schedule),
    schedule.startDate > today && `starts ${formatDateInSentence(schedule.startDate, today)}`,
  ]);
}

/** @param {import('./todayReminders').TodayReminder} todayReminder */
export function describeTodayStatus({ reminder, remainingCount, isLogged }) {
  if (remainingCount > 1) return `Coming up, then ${remainingCount - 1} more`;
  if (remainingCount === 1) return 'Coming up';
  if (reminder.kind !== 'medication') return 'Earlier today';
  return isLogged ? 'Logged' : 'Not logged yet';
}
