import { useIsPro } from '@/features/subscription/hooks/useIsPro';

import { useWithheldTargets } from './useWithheldTargets';
import { sharingStore } from '../store';
import { getSharedPeriodDays } from '../utils/summary';

/** `periodDays` is null unless `isShared`. `isPaused` means that an approval needs to be renewed. */
export function useSummarySharing() {
  const { approval } = sharingStore.useValue();
  const withheldTargets = useWithheldTargets();
  const periodDays = getSharedPeriodDays({ approval, withheldTargets, isPro: useIsPro() });
  const isShared = periodDays !== null;
  return { isShared, isPaused: approval !== null && !isShared, periodDays, withheldTargets };
}
