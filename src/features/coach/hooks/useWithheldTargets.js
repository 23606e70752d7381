import { useProfile } from '@/features/profile/hooks/useProfile';
import { useWeightKgOn } from '@/features/weight/hooks/useWeightKgOn';
import { useToday } from '@/shared/hooks/useNow';

import { listWithheldTargets } from '../utils/withheldTargets';

export function useWithheldTargets() {
  const today = useToday();
  return listWithheldTargets({ profile: useProfile(), weightKg: useWeightKgOn(today), date: today });
}
