import { useMemo } from 'react';

import { useProfile } from '@/features/profile/hooks/useProfile';

import { planStore } from '../store';
import { listUsablePlans } from '../utils/plans';

/** Returns every plan, adapted to the profile's limitations. The starter plan is first. */
export function usePlans() {
  const storedPlans = planStore.useRecords();
  const profile = useProfile();
  return useMemo(() => listUsablePlans(storedPlans, profile), [storedPlans, profile]);
}
