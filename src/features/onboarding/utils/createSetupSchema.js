import * as yup from 'yup';

import { routineRules } from '@/features/medication/utils/scheduleForm';
import {
  createBirthYearRule,
  heightRule,
  optionalWeightRule,
  weightRule,
} from '@/features/profile/utils/formRules';

import { isDoseDay } from './answers';

/** Validates the answers named in `fieldNames`, and passes the others through. */
export function createSetupSchema({ fieldNames, today }) {
  const schema = yup.object({
    goal: yup.string().required('Choose the goal that fits best.'),
    sex: yup.string().required('Choose one to continue.'),
    birthYear: createBirthYearRule(today),
    heightCm: heightRule,
    weightKg: weightRule,
    ...routineRules,
    isDoseTakenToday: yup
      .boolean()
      .nullable()
      .when(['routine', 'weekday'], {
        is: (routine, weekday) => isDoseDay({ routine, weekday }, today),
        then: (rule) => rule.required('Tell us, so that Today shows the right dose.'),
      }),
    goalWeightKg: optionalWeightRule,
    treatmentStartDate: yup
      .string()
      .nullable()
      .when('hasStartedEarlier', { is: true, then: (rule) => rule.required('Choose the date you started.') }),
    startWeightKg: yup.mixed().when('hasStartedEarlier', { is: true, then: () => optionalWeightRule }),
  });
  return schema.pick(fieldNames);
}
