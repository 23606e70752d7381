import { movementStore } from '@/features/movement/store';
import { mealStore } from '@/features/nutrition/store';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { useWeightKgOn } from '@/features/weight/hooks/useWeightKgOn';

import { calculateEnergyBalance } from '../utils/calculateEnergyBalance';

export function useEnergyBalance(date) {
  const profile = useProfile();
  const weightKg = useWeightKgOn(date);
  const meals = mealStore.useRecordsOn(date);
  const movementEntries = movementStore.useRecordsOn(date);
  return calculateEnergyBalance({ profile, weightKg, date, meals, movementEntries });
}
