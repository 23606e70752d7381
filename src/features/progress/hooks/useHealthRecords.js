import { useMemo } from 'react';

import { waterStore } from '@/features/hydration/store';
import { useDoseRecords } from '@/features/medication/hooks/useDoseRecords';
import { movementStore } from '@/features/movement/store';
import { mealStore } from '@/features/nutrition/store';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { weightStore } from '@/features/weight/store';
import { checkinStore } from '@/features/wellbeing/store';

/** @returns {import('../healthRecords').HealthRecords} The same object until a record changes. */
export function useHealthRecords() {
  const profile = useProfile();
  const { schedules, doseLogs } = useDoseRecords();
  const meals = mealStore.useRecords();
  const waterEntries = waterStore.useRecords();
  const weightEntries = weightStore.useRecords();
  const movementEntries = movementStore.useRecords();
  const checkins = checkinStore.useRecords();

  return useMemo(
    () => ({ profile, schedules, doseLogs, meals, waterEntries, weightEntries, movementEntries, checkins }),
    [profile, schedules, doseLogs, meals, waterEntries, weightEntries, movementEntries, checkins],
  );
}
