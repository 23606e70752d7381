import { array, number, object, string } from 'yup';

import { listAllowedExercises } from './allowedExercises';
import { isWithinMinutes } from './duration';
import { createPlanExercise } from './prescription';
import {
  MAX_PLAN_TITLE_LENGTH,
  REPS_LIMITS,
  REST_SECONDS_LIMITS,
  SET_COUNT_LIMITS,
  SET_SECONDS_LIMITS,
} from '../../constants/limits';

/** A stored set can be shorter, when the user ends it early. */
const MIN_PRESCRIBED_SECONDS = 10;

function createIntegerSchema({ min, max }) {
  return number().integer().min(min).max(max);
}

/** The ranges are those of `GeneratedWorkout` in server/openapi.yaml. */
const replySchema = object({
  title: string().required().max(MAX_PLAN_TITLE_LENGTH).matches(/\S/),
  exercises: array(
    object({
      exerciseId: string().required(),
      sets: createIntegerSchema(SET_COUNT_LIMITS).required(),
      reps: createIntegerSchema(REPS_LIMITS),
      seconds: createIntegerSchema({ ...SET_SECONDS_LIMITS, min: MIN_PRESCRIBED_SECONDS }),
      restSec: createIntegerSchema(REST_SECONDS_LIMITS).required(),
    }).required(),
  )
    .required()
    .min(1),
})
  .required()
  .strict();

/** Returns null when `exerciseId` is not allowed or the reply uses the wrong measure for it. */
function convertExercise({ exerciseId, sets, reps, seconds, restSec }, allowedExercises) {
  const exercise = allowedExercises.find(({ id }) => id === exerciseId);
  if (!exercise) {
    return null;
  }
  const [amount, otherAmount] = exercise.measure === 'reps' ? [reps, seconds] : [seconds, reps];
  const hasExpectedMeasure = amount !== undefined && otherAmount === undefined;
  return hasExpectedMeasure ? createPlanExercise(exercise, { sets, amount, restSec }) : null;
}

/**
 * Converts a POST /workouts/generate response into a plan. Returns null when `reply` is malformed, repeats an
 * exercise, or violates the equipment, experience, limitations or minutes of `preferences`.
 *
 * @returns {{ title: string, exercises: import('./index').PlanExercise[] } | null}
 */
export function convertGeneratedPlan({ reply, preferences }) {
  if (!replySchema.isValidSync(reply)) {
    return null;
  }
  const allowedExercises = listAllowedExercises(preferences);
  const exercises = reply.exercises.map((exercise) => convertExercise(exercise, allowedExercises));
  const hasDuplicate = new Set(reply.exercises.map(({ exerciseId }) => exerciseId)).size < exercises.length;

  if (
    hasDuplicate ||
    exercises.includes(null) ||
    !isWithinMinutes(exercises, preferences.minutesPerSession)
  ) {
    return null;
  }
  return { title: reply.title.trim(), exercises };
}
