import { listDoseHistory } from '@/features/medication/utils/doseHistory';
import { useHealthRecords } from '@/features/progress/hooks/useHealthRecords';
import { listDailyTotals } from '@/features/progress/utils/dailyTotals';
import { getFirstRecordDate } from '@/features/progress/utils/dateRanges';
import { getVisibleTargets } from '@/features/progress/utils/visibleTargets';
import { useWorkoutDays } from '@/features/workouts/hooks/useWorkoutDays';
import { useNow, useToday } from '@/shared/hooks/useNow';

/**
 * Returns this week's WorkoutDays, each with its `targets`, logged `totals` and `doses`. `isTracked` is
 * false for the days before the user's first record.
 */
export function usePlannerDays() {
  const now = useNow();
  const today = useToday();
  const records = useHealthRecords();
  const workoutDays = useWorkoutDays(today);
  const range = { startDate: workoutDays[0].date, endDate: workoutDays.at(-1).date };
  const dailyTotals = listDailyTotals(records, range);
  const doses = listDoseHistory({ schedules: records.schedules, doseLogs: records.doseLogs, ...range, now });
  const firstRecordDate = getFirstRecordDate(records);

  return workoutDays.map((day, index) => ({
    ...day,
    isTracked: day.date >= firstRecordDate,
    targets: getVisibleTargets(records, { date: day.date, today }),
    totals: dailyTotals[index],
    doses: doses.filter((dose) => dose.date === day.date),
  }));
}
