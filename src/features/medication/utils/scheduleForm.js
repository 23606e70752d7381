import * as yup from 'yup';

import { createNumberRule, createTextRule } from '@/shared/forms';
import { getLocalDate } from '@/shared/utils/dates';
import { formatNumberInput } from '@/shared/utils/numbers';
import { findOption } from '@/shared/utils/options';

import { getRoutineOption } from './describe';
import {
  DOSE_STRENGTH_MAX_LENGTH,
  FOOD_DELAY_MINUTES_LIMITS,
  MEDICATION_NAME_MAX_LENGTH,
  ROUTINE_OPTIONS,
} from '../constants/routines';

const DEFAULT_TIME = '08:00';

/** The rules of RoutineFields, which setup shows too. */
export const routineRules = {
  routine: yup.string().required('Choose how you take your medication.'),
  weekday: yup
    .number()
    .nullable()
    .when('routine', { is: 'weekly_injection', then: (rule) => rule.required('Choose your injection day.') }),
  name: createTextRule({ maxLength: MEDICATION_NAME_MAX_LENGTH }),
};

/** The user picks the next dose date unless the dose days stay those of `continuedSchedule`. */
export function isStartDateRequired({ routine, weekday }, continuedSchedule) {
  const frequency = findOption(ROUTINE_OPTIONS, routine)?.frequency;
  return (
    frequency !== continuedSchedule?.frequency ||
    (frequency === 'weekly' && weekday !== continuedSchedule.weekday)
  );
}

export function createScheduleFormSchema(continuedSchedule) {
  const foodDelayRule = createNumberRule({
    noun: 'minutes',
    limits: FOOD_DELAY_MINUTES_LIMITS,
    isInteger: true,
    isOptional: true,
  });
  const isUpcoming = (date) => date !== null && date >= getLocalDate(new Date());
  return yup.object({
    ...routineRules,
    doseStrength: createTextRule({ maxLength: DOSE_STRENGTH_MAX_LENGTH }),
    foodDelayMinutes: yup.mixed().when('routine', { is: 'daily_pill', then: () => foodDelayRule }),
    startDate: yup
      .string()
      .nullable()
      .when(['routine', 'weekday'], {
        is: (routine, weekday) => isStartDateRequired({ routine, weekday }, continuedSchedule),
        then: (rule) => rule.test('is-upcoming', 'Choose the date of your next dose.', isUpcoming),
      }),
  });
}

export function createScheduleFormValues(schedule) {
  return {
    routine: schedule ? getRoutineOption(schedule).value : null,
    weekday: schedule?.weekday ?? null,
    time: schedule?.time ?? DEFAULT_TIME,
    name: schedule?.name ?? '',
    doseStrength: schedule?.doseStrength ?? '',
    foodDelayMinutes: formatNumberInput(schedule?.foodDelayMinutes),
    startDate: null,
  };
}

/** Converts validated form values to the fields of a schedule, less its id and dates. */
export function convertToScheduleFields({
  routine,
  weekday,
  time,
  name,
  doseStrength = null,
  foodDelayMinutes = null,
}) {
  const { form, frequency } = findOption(ROUTINE_OPTIONS, routine);
  return {
    name,
    form,
    frequency,
    weekday: frequency === 'weekly' ? weekday : null,
    time,
    doseStrength,
    foodDelayMinutes: form === 'pill' ? foodDelayMinutes : null,
  };
}
