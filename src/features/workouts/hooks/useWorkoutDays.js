import { useDoseRecords } from '@/features/medication/hooks/useDoseRecords';
import { movementStore } from '@/features/movement/store';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { useNow } from '@/shared/hooks/useNow';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/shared/utils/dates';

import { usePlans } from './usePlans';
import { workoutWeekStore } from '../store';
import { listWorkoutDays } from '../utils/workoutWeek';

/** Returns the WorkoutDays of `weekCount` weeks, from the Monday of the week that contains `date`. */
export function useWorkoutDays(date, weekCount = 1) {
  const startDate = getWeekStart(date);
  const records = {
    ...useDoseRecords(),
    workoutWeeks: workoutWeekStore.useRecords(),
    movementEntries: movementStore.useRecordsBetween(
      startDate,
      addDays(startDate, weekCount * DAYS_PER_WEEK - 1),
    ),
    plans: usePlans(),
    profile: useProfile(),
    now: useNow(),
  };
  const weekStarts = Array.from({ length: weekCount }, (_, index) =>
    addDays(startDate, index * DAYS_PER_WEEK),
  );
  return weekStarts.flatMap((weekStart) => listWorkoutDays({ ...records, weekStart }));
}
