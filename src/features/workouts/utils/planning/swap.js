import { listAllowedExercises } from './allowedExercises';
import { isWithinMinutes } from './duration';
import { prescribeExercise } from './prescription';
import { getExercise } from '../../constants/exercises';

/** Keeps as many of the replaced exercise's sets as fit. Returns null when even one set overruns. */
function replaceWithinMinutes({ exercises, exerciseId, replacement, preferences }) {
  const replacedExercise = exercises.find((exercise) => exercise.exerciseId === exerciseId);
  const prescribedExercise = prescribeExercise(replacement, preferences);

  for (let sets = replacedExercise.sets; sets >= 1; sets -= 1) {
    const swappedExercises = exercises.map((exercise) =>
      exercise === replacedExercise ? { ...prescribedExercise, sets } : exercise,
    );
    if (isWithinMinutes(swappedExercises, preferences.minutesPerSession)) {
      return swappedExercises;
    }
  }
  return null;
}

/**
 * Returns the allowed table entries in the category of `exerciseId` that are not in `exercises` and fit
 * `preferences.minutesPerSession`. The result may be empty.
 */
export function listSwapCandidates({ exercises, exerciseId, preferences }) {
  const { category } = getExercise(exerciseId);
  const usedIds = exercises.map((exercise) => exercise.exerciseId);

  return listAllowedExercises(preferences).filter(
    (replacement) =>
      replacement.category === category &&
      !usedIds.includes(replacement.id) &&
      replaceWithinMinutes({ exercises, exerciseId, replacement, preferences }) !== null,
  );
}

/** Returns `exercises` with `exerciseId` replaced by `replacementId`, which must be a swap candidate. */
export function swapPlanExercise({ exercises, exerciseId, replacementId, preferences }) {
  const candidates = listSwapCandidates({ exercises, exerciseId, preferences });
  const replacement = candidates.find((candidate) => candidate.id === replacementId);
  if (!replacement) {
    throw new Error(`Invalid replacementId ${replacementId}: expected a swap candidate for ${exerciseId}`);
  }
  return replaceWithinMinutes({ exercises, exerciseId, replacement, preferences });
}
