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
/** Keyed by weekday numbers in display order. */
const WEEKDAY_SET_NAMES = { '1,2,3,4,5,6,0': 'Every day', '1,2,3,4,5': 'Weekdays', '6,0': 'Weekends' };

export function getReminderTitle({ kind, label }) {
  return label ?? getKindOption(kind).title;
}

function describeWeekdays(weekdays) {
  if (weekdays.length === 1) return `${formatWeekday(weekdays[0])}s`;
  const orderedWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  return (
    WEEKDAY_SET_NAMES[orderedWeekdays.join()] ??
    orderedWeekdays.map((weekday) => formatWeekday(weekday, 3)).join(', ')
  );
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

/** @param {import('./reminders').TodayReminder} todayReminder */
export function describeTodayStatus({ reminder, remainingCount, isLogged }) {
  if (remainingCount > 1) return `Coming up, then ${remainingCount - 1} more`;
  if (remainingCount === 1) return 'Coming up';
  if (reminder.kind !== 'medication') return 'Earlier today';
  return isLogged ? 'Logged' : 'Not logged yet';
}
