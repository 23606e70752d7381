import { createRandom } from '@/shared/utils/random';

import { isWithinMinutes } from './duration';
import { BASE_CATEGORIES, prescribeExercise } from './prescription';
import { selectExercises } from './selection';
import { getExercise } from '../../constants/exercises';

const TITLES = {
  strength: { new: 'Strength foundations', some: 'Full-body strength' },
  weight_loss: { new: 'Full-body basics', some: 'Full-body stamina' },
  habits: { new: 'Steady start', some: 'Everyday strength' },
};

/** In descending priority: a short session omits the last ones. */
const EXTRA_CATEGORIES = {
  strength: ['core', 'pull', 'squat', 'push', 'carry_balance', 'hinge', 'carry_balance'],
  weight_loss: ['carry_balance', 'core', 'squat', 'pull', 'hinge', 'carry_balance', 'core'],
  habits: ['carry_balance', 'core', 'pull', 'hinge', 'carry_balance', 'core'],
};
const MAX_WORKING_EXERCISES = { strength: 9, weight_loss: 9, habits: 8 };

const MAX_SETS = { new: 2, some: 3 };
/** Each stage raises the first `exerciseCount` working exercises to `sets`, as far as the minutes allow. */
const VOLUME_STAGES = [
  { exerciseCount: 4, sets: 1 },
  { exerciseCount: 4, sets: 2 },
  { exerciseCount: 6, sets: 2 },
  { exerciseCount: 4, sets: 3 },
  { exerciseCount: Infinity, sets: 2 },
  { exerciseCount: Infinity, sets: 3 },
];

/** From this duration, a plan has two warm-ups and two cool-downs. */
const LONG_SESSION_MINUTES = 30;

function isFloorExercise({ exerciseId }) {
  return getExercise(exerciseId).conflicts.includes('floor_transfer');
}

/** Omits exercises with 0 sets, and groups floor exercises so that the user gets down and up only once. */
function orderExercises({ warmUps, workingExercises, coolDowns }) {
  const includedExercises = workingExercises.filter((exercise) => exercise.sets > 0);
  return [
    ...warmUps,
    ...includedExercises.filter((exercise) => !isFloorExercise(exercise)),
    ...includedExercises.filter(isFloorExercise),
    ...coolDowns,
  ];
}

function raiseSets({ exercises, exerciseId, sets }) {
  return exercises.map((exercise) =>
    exercise.exerciseId === exerciseId ? { ...exercise, sets: Math.max(exercise.sets, sets) } : exercise,
  );
}

/** Returns `sections` with as many sets of each working exercise as VOLUME_STAGES and the minutes allow. */
function allocateSets(sections, { experience, minutesPerSession }) {
  const stages = VOLUME_STAGES.filter((stage) => stage.sets <= MAX_SETS[experience]);
  let workingExercises = sections.workingExercises.map((exercise) => ({ ...exercise, sets: 0 }));

  for (const { exerciseCount, sets } of stages) {
    for (const { exerciseId } of sections.workingExercises.slice(0, exerciseCount)) {
      const raisedExercises = raiseSets({ exercises: workingExercises, exerciseId, sets });
      const planExercises = orderExercises({ ...sections, workingExercises: raisedExercises });
      if (isWithinMinutes(planExercises, minutesPerSession)) workingExercises = raisedExercises;
    }
  }
  return { ...sections, workingExercises };
}

/**
 * Builds a full-body session from the exercise table. Equal arguments return equal plans.
 *
 * @param {import('./index').PlanPreferences & { seed: number }} options
 * @returns {{ title: string, exercises: import('./index').PlanExercise[] }}
 */
export function generateLocalPlan({ seed, ...preferences }) {
  const { goal, experience, minutesPerSession } = preferences;
  const getRandom = createRandom(seed);
  const prescribeCategories = (categories) =>
    selectExercises({ categories, preferences, getRandom }).map((exercise) =>
      prescribeExercise(exercise, preferences),
    );
  const workingCategories = [...BASE_CATEGORIES, ...EXTRA_CATEGORIES[goal]];
  const isLongSession = minutesPerSession >= LONG_SESSION_MINUTES;

  const sections = {
    warmUps: prescribeCategories(isLongSession ? ['warm_up', 'warm_up'] : ['warm_up']),
    workingExercises: prescribeCategories(workingCategories).slice(0, MAX_WORKING_EXERCISES[goal]),
    coolDowns: prescribeCategories(isLongSession ? ['cool_down', 'cool_down'] : ['cool_down']),
  };
  return { title: TITLES[goal][experience], exercises: orderExercises(allocateSets(sections, preferences)) };
}
