import { listAllowedExercises } from './allowedExercises';

const FIRST_ROLE_SCORES = { primary: 6, accessory: 3, gentle: 0 };
/** A category's second exercise should complement the first, not be a variation of it. */
const REPEAT_ROLE_SCORES = { accessory: 6, primary: 3, gentle: 0 };
/** Adjustable resistance scores highest, because the user can progress without changing the plan. */
const EQUIPMENT_SCORES = { gym: 1.5, dumbbells: 1.1, band: 1, chair: 0.7, none: 0 };
const MATCHING_LEVEL_SCORE = 1;

function scoreExercise({ exercise, roleScores, experience }) {
  // Adjustable resistance suits either level.
  const isMatchingLevel = exercise.level === experience || !['none', 'chair'].includes(exercise.equipment);
  return (
    roleScores[exercise.role] +
    EQUIPMENT_SCORES[exercise.equipment] +
    (isMatchingLevel ? MATCHING_LEVEL_SCORE : 0)
  );
}

/**
 * Returns the best unused exercise for each of `categories`, in order, and skips an exhausted category.
 * `getRandom` adds less than 1 to a score, so it decides only between similarly suitable exercises.
 */
export function selectExercises({ categories, preferences, getRandom }) {
  const allowedExercises = listAllowedExercises(preferences);
  const selectedExercises = [];

  for (const category of categories) {
    const isRepeat = selectedExercises.some((exercise) => exercise.category === category);
    const roleScores = isRepeat ? REPEAT_ROLE_SCORES : FIRST_ROLE_SCORES;
    const [bestCandidate] = allowedExercises
      .filter((exercise) => exercise.category === category && !selectedExercises.includes(exercise))
      .map((exercise) => ({
        exercise,
        score: scoreExercise({ exercise, roleScores, experience: preferences.experience }) + getRandom(),
      }))
      .sort((first, second) => second.score - first.score);

    if (bestCandidate) {
      selectedExercises.push(bestCandidate.exercise);
    }
  }
  return selectedExercises;
}
