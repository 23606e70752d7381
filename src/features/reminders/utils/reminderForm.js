import * as yup from 'yup';

import { createTextRule } from '@/shared/forms';
import { MINUTES_PER_HOUR } from '@/shared/utils/dates';

import { areItemsUnique } from './reminders';
import { REMINDER_LABEL_MAX_LENGTH } from '../constants/reminders';

const HOURS_PER_DAY = 24;
const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;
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

/** Returns the first whole hour after the last of `times` that is not among them. */
export function suggestNextTime(times) {
  const nextHour = Math.floor(getMinuteOfDay(times.at(-1)) / MINUTES_PER_HOUR) + 1;
  const hours = Array.from({ length: HOURS_PER_DAY }, (_, index) => (nextHour + index) % HOURS_PER_DAY);
  return hours.map((hour) => `${String(hour).padStart(2, '0')}:00`).find((time) => !times.includes(time));
}

/** Lists the `times` of a water or meal reminder that fall in the wait after a dose of `schedule`. */
export function listTimesInFoodDelay({ kind, times, schedule }) {
  if (!schedule?.foodDelayMinutes || !FOOD_AND_DRINK_KINDS.includes(kind)) return [];
  return times.filter((time) => {
    const minutesAfterDose = getMinuteOfDay(time) - getMinuteOfDay(schedule.time);
    return (minutesAfterDose + MINUTES_PER_DAY) % MINUTES_PER_DAY < schedule.foodDelayMinutes;
  });
}
