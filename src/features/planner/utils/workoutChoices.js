import { getWeekStart } from '@/shared/utils/dates';

/** @typedef {Record<string, string | null>} WorkoutChoices One week's plan ids by date. Null is rest. */

/** @returns {WorkoutChoices} */
export function createWorkoutChoices(workoutDays) {
  return Object.fromEntries(workoutDays.map(({ date, plan }) => [date, plan?.id ?? null]));
}

/** @returns {import('@/features/workouts/schema').WorkoutWeek} */
export function convertToWorkoutWeek(workoutChoices) {
  const days = Object.entries(workoutChoices).map(([date, planId]) => ({ date, planId }));
  return { id: getWeekStart(days[0].date), workouts: days.filter(({ planId }) => planId !== null) };
}
