import * as yup from 'yup';

import { createTextRule } from '@/shared/forms';
import { MINUTES_PER_HOUR } from '@/shared/utils/dates';

import { areItemsUnique } from './reminders';
import { REMINDER_LABEL_MAX_LENGTH } from '../constants/reminders';

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
/** Has more items than MAX_TIME_COUNT, so one is always unused. */
const DAYTIME_HOURS = [8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21];
const FOOD_AND_DRINK_KINDS = ['water', 'meal'];

const hasOwnTiming = (kind) => kind !== 'medication';

export const reminderFormSchema = yup.object({
  times: yup.array().when('kind', {
    is: hasOwnTiming,
    then: (rule) => rule.test('is-unique', 'Two times are the same. Change or remove one.', areItemsUnique),
  }),
  weekdays: yup.array().when('kind', {
    is: hasOwnTiming,
    then: (rule) => rule.min(1, 'Choose at least one day.'),
  }),
  label: createTextRule({ maxLength: REMINDER_LABEL_MAX_LENGTH }),
});

function getMinuteOfDay(time) {
  const [hour, minute] = time.split(':').map(Number);
  return hour * MINUTES_PER_HOUR + minute;
}

/** Returns the first unused daytime hour after the last of `times`, or else the earliest unused one. */
export function suggestNextTime(times) {
  const daytimeTimes = DAYTIME_HOURS.map((hour) => `${String(hour).padStart(2, '0')}:00`);
  const unusedTimes = daytimeTimes.filter((time) => !times.includes(time));
  return unusedTimes.find((time) => time > times.at(-1)) ?? unusedTimes[0];
}

/** Lists the `times` of a water or meal reminder that fall in the wait after a dose of `schedule`. */
export function listTimesInFoodDelay({ kind, times, schedule }) {
  if (!schedule?.foodDelayMinutes || !FOOD_AND_DRINK_KINDS.includes(kind)) return [];
  return times.filter((time) => {
    const minutesAfterDose = getMinuteOfDay(time) - getMinuteOfDay(schedule.time);
    return (minutesAfterDose + MINUTES_PER_DAY) % MINUTES_PER_DAY < schedule.foodDelayMinutes;
  });
}
