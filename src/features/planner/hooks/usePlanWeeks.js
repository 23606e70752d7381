import { useProfile } from '@/features/profile/hooks/useProfile';
import { usePlans } from '@/features/workouts/hooks/usePlans';
import { useWorkoutDays } from '@/features/workouts/hooks/useWorkoutDays';
import { useToday } from '@/shared/hooks/useNow';
import { addDays } from '@/shared/utils/dates';

import { useLoggedTotals } from './useLoggedTotals';
import { useMetrics } from './useMetrics';
import { PLAN_WEEK_COUNT } from '../constants/fourWeekPlan';
import { proposePlanWeeks, readPlanWeeks } from '../utils/fourWeekPlan';

/** A new plan starts from the averages of this many days before today. */
const BASELINE_DAY_COUNT = 14;

export function usePlanWeeks(plan) {
  return readPlanWeeks({
    plan,
    profile: useProfile(),
    metrics: useMetrics(),
    workoutDays: useWorkoutDays(plan.startDate, PLAN_WEEK_COUNT),
    today: useToday(),
  });
}

export function useProposedPlanWeeks(startDate) {
  const today = useToday();
  return proposePlanWeeks({
    startDate,
    profile: useProfile(),
    metrics: useMetrics(),
    recentTotals: useLoggedTotals(addDays(today, -BASELINE_DAY_COUNT), addDays(today, -1)),
    workoutDays: useWorkoutDays(startDate, PLAN_WEEK_COUNT),
    workoutPlans: usePlans(),
  });
}
