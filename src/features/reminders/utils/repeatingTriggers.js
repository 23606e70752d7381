import { DAYS_PER_WEEK } from '@/shared/utils/dates';

/** Every weekday together needs one trigger per time. Fewer weekdays need one each. */
export function listRepeatingTriggers({ times, weekdays }) {
  if (weekdays.length === DAYS_PER_WEEK) return times.map((time) => ({ type: 'daily', time }));
  return weekdays.flatMap((weekday) => times.map((time) => ({ type: 'weekly', weekday, time })));
}
