import { checkinStore } from '@/features/wellbeing/store';
import { useToday } from '@/shared/hooks/useNow';

import { findLighterReason } from '../utils/lighterReason';

/** Returns why today's check-ins suggest a lighter workout, or null. */
export function useLighterReason() {
  return findLighterReason(checkinStore.useRecordsOn(useToday()));
}
