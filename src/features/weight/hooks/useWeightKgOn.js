import { useProfile } from '@/features/profile/hooks/useProfile';

import { weightStore } from '../store';
import { getWeightKgOn } from '../utils/weights';

export function useWeightKgOn(date) {
  return getWeightKgOn({ weightEntries: weightStore.useRecords(), profile: useProfile(), date });
}
