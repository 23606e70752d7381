import { roundToStep } from '@/shared/utils/numbers';

import { isWorkingExercise } from './prescription';
import { getExercise } from '../../constants/exercises';

const LIGHTER_FRACTION = 0.75;
const ROUNDING_STEPS = { reps: 1, seconds: 5 };

function reduceVolume(planExercise) {
  const exercise = getExercise(planExercise.exerciseId);
  if (!isWorkingExercise(exercise)) {
    return planExercise;
  }
  const { measure } = exercise;
  return {
    ...planExercise,
    sets: Math.ceil(planExercise.sets / 2),
    [measure]: roundToStep(planExercise[measure] * LIGHTER_FRACTION, ROUNDING_STEPS[measure]),
  };
}

/**
 * Halves the working sets (rounded up) and removes a quarter of their reps or seconds. High-impact exercises
 * are omitted, unless the plan has no others. Warm-ups, cool-downs and rests are unchanged.
 *
 * @param {import('./index').PlanExercise[]} exercises
 */
export function createLighterExercises(exercises) {
  const lowImpactExercises = exercises.filter(({ exerciseId }) => !getExercise(exerciseId).isHighImpact);
  return (lowImpactExercises.length > 0 ? lowImpactExercises : exercises).map(reduceVolume);
}
