import { useProfile } from '@/features/profile/hooks/useProfile';
import { useHealthRecords } from '@/features/progress/hooks/useHealthRecords';
import { listDailyTotals } from '@/features/progress/utils/dailyTotals';
import { getRangeEndingOn } from '@/features/progress/utils/dateRanges';
import { usePlans } from '@/features/workouts/hooks/usePlans';
import { useWorkoutDays } from '@/features/workouts/hooks/useWorkoutDays';
import { useToday } from '@/shared/hooks/useNow';
import { addDays } from '@/shared/utils/dates';

import { usePlannableMetrics } from './usePlannableMetrics';
import { PLAN_WEEK_COUNT } from '../constants/fourWeekPlan';
import { proposePlanWeeks, listStartedPlanWeeks } from '../utils/fourWeekPlan';

/** A new plan starts from the averages of this many days before today. */
const BASELINE_DAY_COUNT = 14;

export function usePlanWeeks(plan) {
  return listStartedPlanWeeks({
    plan,
    profile: useProfile(),
    metrics: usePlannableMetrics(),
    workoutDays: useWorkoutDays(plan.startDate, PLAN_WEEK_COUNT),
    today: useToday(),
  });
}

export function useProposedPlanWeeks(startDate) {
  const records = useHealthRecords();
  const yesterday = addDays(useToday(), -1);
  return proposePlanWeeks({
    startDate,
    profile: records.profile,
    metrics: usePlannableMetrics(),
    recentTotals: listDailyTotals(records, getRangeEndingOn(yesterday, BASELINE_DAY_COUNT)),
    workoutDays: useWorkoutDays(startDate, PLAN_WEEK_COUNT),
    workoutPlans: usePlans(),
  });
}
