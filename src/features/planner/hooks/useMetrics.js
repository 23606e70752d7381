import { useProfile } from '@/features/profile/hooks/useProfile';
import { useWeightKgOn } from '@/features/weight/hooks/useWeightKgOn';
import { useToday } from '@/shared/hooks/useNow';

import { listProfileMetrics } from '../utils/plannedTargets';

export function useMetrics() {
  const today = useToday();
  return listProfileMetrics({ profile: useProfile(), weightKg: useWeightKgOn(today), today });
}
