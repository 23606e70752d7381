import { isCalorieGuidanceSuitable } from '@/features/profile/utils/defaultTargets';
import { getWeightKgOn } from '@/features/weight/utils/weights';

export function isCalorieGuidanceSuitableOn({ profile, weightEntries }, date) {
  return isCalorieGuidanceSuitable({
    profile,
    weightKg: getWeightKgOn({ weightEntries, profile, date }),
    date,
  });
}
