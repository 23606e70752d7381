/** The movement patterns that every plan contains. */
export const BASE_CATEGORIES = ['squat', 'push', 'hinge', 'pull'];

/** Strength uses fewer, heavier reps with longer rests; weight loss uses more reps with shorter rests. */
const PRESCRIPTIONS = {
  strength: {
    new: { loadedReps: 8, reps: 10, seconds: 20, restSec: 60 },
    some: { loadedReps: 8, reps: 10, seconds: 30, restSec: 75 },
  },
  weight_loss: {
    new: { loadedReps: 12, reps: 12, seconds: 25, restSec: 40 },
    some: { loadedReps: 12, reps: 12, seconds: 40, restSec: 40 },
  },
  habits: {
    new: { loadedReps: 8, reps: 8, seconds: 20, restSec: 45 },
    some: { loadedReps: 10, reps: 10, seconds: 30, restSec: 45 },
  },
};

const LOADED_EQUIPMENT = ['dumbbells', 'gym'];
const HIGH_IMPACT_REPS = 6;
const MAX_PER_SIDE = { new: { reps: 8, seconds: 20 }, some: { reps: 10, seconds: 30 } };
const MAX_SECONDARY_REST_SECONDS = 45;

const MAX_SHORT_SESSION_MINUTES = 15;
const SHORT_SESSION_TIMING = { warmUpSeconds: 45, stretchSeconds: 20, maxRestSeconds: 30 };
const FULL_SESSION_TIMING = { warmUpSeconds: 120, stretchSeconds: 30, maxRestSeconds: Infinity };
const SECONDARY_WARM_UP_SECONDS = 45;

/** Returns false for a warm-up or a cool-down. */
export function isWorkingExercise({ category }) {
  return category !== 'warm_up' && category !== 'cool_down';
}

/** @returns {import('./index').PlanExercise} with `amount` as its reps or seconds. */
export function createPlanExercise(exercise, { sets, amount, restSec }) {
  return {
    exerciseId: exercise.id,
    name: exercise.name,
    sets,
    [exercise.measure]: amount,
    restSec,
    equipment: exercise.equipment,
    modification: exercise.easierVariation,
  };
}

function getWorkingAmount(exercise, { goal, experience }) {
  const prescription = PRESCRIPTIONS[goal][experience];
  if (exercise.isHighImpact) {
    return HIGH_IMPACT_REPS;
  }
  const isLoadedLift =
    exercise.measure === 'reps' &&
    exercise.role === 'primary' &&
    LOADED_EQUIPMENT.includes(exercise.equipment);
  const amount = isLoadedLift ? prescription.loadedReps : prescription[exercise.measure];
  return exercise.isPerSide ? Math.min(amount, MAX_PER_SIDE[experience][exercise.measure]) : amount;
}

function getWorkingRestSeconds(exercise, { goal, experience }) {
  const { restSec } = PRESCRIPTIONS[goal][experience];
  const isMainLift = exercise.role === 'primary' && BASE_CATEGORIES.includes(exercise.category);
  return isMainLift ? restSec : Math.min(restSec, MAX_SECONDARY_REST_SECONDS);
}

function getAmountAndRest(exercise, preferences) {
  const timing =
    preferences.minutesPerSession <= MAX_SHORT_SESSION_MINUTES ? SHORT_SESSION_TIMING : FULL_SESSION_TIMING;

  if (exercise.category === 'warm_up') {
    return {
      amount: exercise.role === 'primary' ? timing.warmUpSeconds : SECONDARY_WARM_UP_SECONDS,
      restSec: 0,
    };
  }
  if (exercise.category === 'cool_down') {
    return { amount: timing.stretchSeconds, restSec: 0 };
  }
  return {
    amount: getWorkingAmount(exercise, preferences),
    restSec: Math.min(getWorkingRestSeconds(exercise, preferences), timing.maxRestSeconds),
  };
}

/** @returns {import('./index').PlanExercise} one set of `exercise`, with the work and rest for `preferences`. */
export function prescribeExercise(exercise, preferences) {
  return createPlanExercise(exercise, { sets: 1, ...getAmountAndRest(exercise, preferences) });
}
