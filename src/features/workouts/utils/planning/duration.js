import { getExercise } from '../../constants/exercises';

export const SECONDS_PER_MINUTE = 60;
/** Two seconds to lift and two to lower. */
const SECONDS_PER_REP = 4;
export const SIDE_CHANGE_SECONDS = 5;
/** Time to read the cues and get into position. */
const TRANSITION_SECONDS = 15;

export function calculateSetSeconds({ exerciseId, reps, seconds }) {
  const sideSeconds = seconds ?? reps * SECONDS_PER_REP;
  return getExercise(exerciseId).isPerSide ? 2 * sideSeconds + SIDE_CHANGE_SECONDS : sideSeconds;
}

/**
 * Sums the work on both sides, a transition before each exercise and a rest after every set but the last.
 *
 * @param {import('./index').PlanExercise[]} exercises
 */
export function calculatePlanSeconds(exercises) {
  return exercises.reduce((totalSeconds, exercise, index) => {
    const restCount = index === exercises.length - 1 ? exercise.sets - 1 : exercise.sets;
    const workSeconds = exercise.sets * calculateSetSeconds(exercise);
    return totalSeconds + TRANSITION_SECONDS + workSeconds + restCount * exercise.restSec;
  }, 0);
}

export function isWithinMinutes(exercises, minutes) {
  return calculatePlanSeconds(exercises) <= minutes * SECONDS_PER_MINUTE;
}
