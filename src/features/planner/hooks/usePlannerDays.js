import { useDoseRecords } from '@/features/medication/hooks/useDoseRecords';
import { listDoseHistory } from '@/features/medication/utils/doseHistory';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { useWorkoutDays } from '@/features/workouts/hooks/useWorkoutDays';
import { useNow, useToday } from '@/shared/hooks/useNow';

import { useLoggedTotals } from './useLoggedTotals';
import { useMetrics } from './useMetrics';
import { getVisibleTargets } from '../utils/plannedTargets';

/** Returns this week's WorkoutDays, each with its `targets`, logged `totals` and `doses`. */
export function usePlannerDays() {
  const datedTargets = useProfile().targets;
  const metrics = useMetrics();
  const workoutDays = useWorkoutDays(useToday());
  const startDate = workoutDays[0].date;
  const endDate = workoutDays.at(-1).date;
  const totalsByDay = useLoggedTotals(startDate, endDate);
  const doses = listDoseHistory({ ...useDoseRecords(), startDate, endDate, now: useNow() });

  return workoutDays.map((day, index) => ({
    ...day,
    targets: getVisibleTargets({ datedTargets, metrics, date: day.date }),
    totals: totalsByDay[index],
    doses: doses.filter((dose) => dose.date === day.date),
  }));
}
