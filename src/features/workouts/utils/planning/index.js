/**
 * @typedef {object} PlanPreferences
 * @property {'weight_loss'|'strength'|'habits'} goal
 * @property {'new'|'some'} experience
 * @property {('chair'|'band'|'dumbbells'|'gym')[]} equipment Empty when the user has none.
 * @property {import('../../constants/exercises').Limitation[]} limitations
 * @property {number} minutesPerSession 10 to 60.
 */

/**
 * @typedef {object} PlanExercise
 * @property {string} exerciseId Unique within a plan.
 * @property {string} name
 * @property {number} sets
 * @property {number} [reps] Exactly one of `reps` and `seconds` is present. Both count one side.
 * @property {number} [seconds]
 * @property {number} restSec Rest after each set.
 * @property {string} equipment
 * @property {string} modification The exercise's easier variation.
 */

export { listAllowedExercises } from './allowedExercises';
export {
  calculatePlanSeconds,
  calculateSetSeconds,
  SECONDS_PER_MINUTE,
  SIDE_CHANGE_SECONDS,
} from './duration';
export { convertGeneratedPlan } from './generatedPlan';
export { createLighterExercises } from './lighterExercises';
export { generateLocalPlan } from './localPlan';
export { listSwapCandidates, swapPlanExercise } from './swap';
