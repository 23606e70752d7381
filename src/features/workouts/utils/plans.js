import { sumBy } from '@/shared/utils/arrays';

import {
  calculatePlanSeconds,
  createLighterExercises,
  generateLocalPlan,
  listSwapCandidates,
  SECONDS_PER_MINUTE,
  swapPlanExercise,
} from './planning';
import { getExercise } from '../constants/exercises';

export const STARTER_PLAN_ID = 'starter';
const DEFAULT_SEED = 1;

/** @returns {import('../schema').WorkoutPlan} */
export function createStarterPlan({ goal, workoutPreferences, createdAt }) {
  const preferences = { goal, ...workoutPreferences };
  return {
    id: STARTER_PLAN_ID,
    createdAt,
    starter: true,
    preferences,
    waivedLimitations: [],
    ...generateLocalPlan({ ...preferences, seed: DEFAULT_SEED }),
  };
}

export function subtractLimitations(limitations, excludedLimitations) {
  return limitations.filter((limitation) => !excludedLimitations.includes(limitation));
}

/** Returns undefined when no starter plan is stored, or the profile's limitations have changed since. */
export function findCurrentStarterPlan(storedPlans, profile) {
  const { limitations } = profile.workoutPreferences;
  return storedPlans.find(
    ({ starter, preferences }) =>
      starter &&
      preferences.limitations.length === limitations.length &&
      subtractLimitations(limitations, preferences.limitations).length === 0,
  );
}

function replaceOrOmitExercise({ exercises, exerciseId, preferences }) {
  const [replacement] = listSwapCandidates({ exercises, exerciseId, preferences });
  return replacement
    ? swapPlanExercise({ exercises, exerciseId, replacementId: replacement.id, preferences })
    : exercises.filter((exercise) => exercise.exerciseId !== exerciseId);
}

/**
 * Returns `plan` without the exercises that conflict with a limitation entered after it was saved,
 * and their names as `excludedExerciseNames`.
 */
function adaptPlanToLimitations(plan, profileLimitations) {
  const limitations = [
    ...new Set([
      ...plan.preferences.limitations,
      ...subtractLimitations(profileLimitations, plan.waivedLimitations),
    ]),
  ];
  const preferences = { ...plan.preferences, limitations };
  const conflictingExercises = plan.exercises.filter(({ exerciseId }) =>
    getExercise(exerciseId).conflicts.some((conflict) => limitations.includes(conflict)),
  );

  let { exercises } = plan;
  for (const { exerciseId } of conflictingExercises) {
    exercises = replaceOrOmitExercise({ exercises, exerciseId, preferences });
  }
  return {
    ...plan,
    preferences,
    exercises:
      exercises.length > 0 ? exercises : generateLocalPlan({ ...preferences, seed: DEFAULT_SEED }).exercises,
    excludedExerciseNames: conflictingExercises.map(({ name }) => name),
  };
}

/** Returns the plans as they can be performed now: the starter plan, then the saved ones, oldest first. */
export function listUsablePlans(storedPlans, profile) {
  const starterPlan = findCurrentStarterPlan(storedPlans, profile) ?? createStarterPlan(profile);
  return [starterPlan, ...storedPlans.filter((plan) => !plan.starter)].map((plan) =>
    adaptPlanToLimitations(plan, profile.workoutPreferences.limitations),
  );
}

/** Returns the starter plan when `planId` names a deleted plan. */
export function getPlanOrStarter(usablePlans, planId) {
  return usablePlans.find((plan) => plan.id === planId) ?? usablePlans[0];
}

/** Returns `title`, followed by a number if one of `plans` already has it. */
export function createUniqueTitle(title, plans) {
  const usedTitles = plans.map((plan) => plan.title);
  let uniqueTitle = title;
  for (let copyNumber = 2; usedTitles.includes(uniqueTitle); copyNumber += 1) {
    uniqueTitle = `${title} ${copyNumber}`;
  }
  return uniqueTitle;
}

export function listPlanExercises(plan, { isLighter }) {
  return isLighter ? createLighterExercises(plan.exercises) : plan.exercises;
}

export function summarizeExercises(exercises) {
  return {
    exerciseCount: exercises.length,
    setCount: sumBy(exercises, (exercise) => exercise.sets),
    minutes: Math.ceil(calculatePlanSeconds(exercises) / SECONDS_PER_MINUTE),
  };
}
