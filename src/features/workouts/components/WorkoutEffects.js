import { useEffect } from 'react';

import { useProfile } from '@/features/profile/hooks/useProfile';

import { ResumePrompt } from './ResumePrompt';
import { planStore } from '../store';
import { createStarterPlan, findCurrentStarterPlan } from '../utils/plans';

export function WorkoutEffects() {
  const profile = useProfile();
  const storedPlans = planStore.useRecords();

  // Screens derive the same plan until it is stored, so a failed write needs no message.
  useEffect(() => {
    if (findCurrentStarterPlan(storedPlans, profile)) return;
    planStore.saveRecord(createStarterPlan(profile)).catch(console.error);
  }, [storedPlans, profile]);

  return <ResumePrompt />;
}
