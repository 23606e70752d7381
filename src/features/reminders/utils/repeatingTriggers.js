import { DAYS_PER_WEEK } from '@/shared/utils/dates';

/** Returns one daily trigger per time when `weekdays` has all seven days, or else one per weekday and time. */
export function listRepeatingTriggers({ times, weekdays }) {
  if (weekdays.length === DAYS_PER_WEEK) return times.map((time) => ({ type: 'daily', time }));
  return weekdays.flatMap((weekday) => times.map((time) => ({ type: 'weekly', weekday, time })));
}
