import { DEFAULT_UNITS } from '@/features/profile/constants/options';
import { calculateDefaultTargets } from '@/features/profile/utils/defaultTargets';
import { combineDateAndTime, createTimestamp } from '@/shared/utils/dates';

export const START_WEIGHT_KG = 90;

export function createProfileRecords({ dates: [startDate], unit }) {
  const { weightUnit, waterUnit } = DEFAULT_UNITS[unit];
  const profile = {
    id: 'demo-profile',
    goal: 'weight_loss',
    sex: 'female',
    birthYear: 1987,
    heightCm: 170,
    unit,
    weightUnit,
    waterUnit,
    startWeightKg: START_WEIGHT_KG,
    goalWeightKg: 72,
    healthFlags: [],
    workoutPreferences: {
      experience: 'new',
      equipment: ['chair', 'band'],
      limitations: ['knee'],
      minutesPerSession: 20,
    },
    createdAt: createTimestamp(combineDateAndTime(startDate, '00:00')),
  };
  const targets = calculateDefaultTargets({ profile, weightKg: START_WEIGHT_KG, date: startDate });
  return {
    profile: [{ id: 'value', value: { ...profile, targets: [{ effectiveDate: startDate, ...targets }] } }],
  };
}
