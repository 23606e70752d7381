import { createScheduleFormValues } from '@/features/medication/utils/scheduleForm';
import { DEFAULT_UNITS } from '@/features/profile/constants/options';
import { calculateDefaultTargets } from '@/features/profile/utils/defaultTargets';
import { getWeekday } from '@/shared/utils/dates';
import { createMeasureInput } from '@/shared/utils/measureInput';

const DEFAULT_WORKOUT_PREFERENCES = {
  experience: 'new',
  equipment: ['chair'],
  limitations: [],
  minutesPerSession: 20,
};

export function createBlankAnswers(unitSystem) {
  const { heightUnit, weightUnit } = DEFAULT_UNITS[unitSystem];
  const { routine, weekday, time, name } = createScheduleFormValues();
  return {
    goal: null,
    unit: unitSystem,
    weightUnit,
    sex: null,
    birthYear: '',
    heightCm: createMeasureInput(null, heightUnit),
    weightKg: createMeasureInput(null, weightUnit),
    routine,
    weekday,
    time,
    name,
    isDoseTakenToday: null,
    goalWeightKg: createMeasureInput(null, weightUnit),
    hasStartedEarlier: false,
    treatmentStartDate: null,
    startWeightKg: createMeasureInput(null, weightUnit),
    healthFlags: [],
    workoutPreferences: DEFAULT_WORKOUT_PREFERENCES,
  };
}

export function isDoseDay({ routine, weekday }, date) {
  return routine === 'weekly_injection' ? weekday === getWeekday(date) : routine !== null;
}

/** Converts validated answers to a profile, less its `id` and `createdAt`. */
export function convertToProfileFields(answers, today) {
  const { weightKg, hasStartedEarlier } = answers;
  const profile = {
    goal: answers.goal,
    sex: answers.sex,
    birthYear: answers.birthYear,
    heightCm: answers.heightCm,
    unit: answers.unit,
    weightUnit: answers.weightUnit,
    waterUnit: DEFAULT_UNITS[answers.unit].waterUnit,
    startWeightKg: hasStartedEarlier ? (answers.startWeightKg ?? weightKg) : weightKg,
    goalWeightKg: answers.goalWeightKg,
    treatmentStartDate: hasStartedEarlier ? answers.treatmentStartDate : null,
    healthFlags: answers.healthFlags,
    workoutPreferences: answers.workoutPreferences,
  };
  return {
    ...profile,
    targets: [{ effectiveDate: today, ...calculateDefaultTargets({ profile, weightKg, date: today }) }],
  };
}
