import { getExercise } from '../constants/exercises';
import { createPlanExercise } from '../utils/planning/prescription';

export function buildPlanExercise(exerciseId, overrides) {
  return createPlanExercise(getExercise(exerciseId), { sets: 2, amount: 10, restSec: 60, ...overrides });
}

/** A saved plan: two sets each of sit to stand and wall push-up, with 10 reps and 60 s of rest. */
export function buildPlan(overrides) {
  return {
    id: 'plan',
    title: 'Home plan',
    createdAt: '2027-01-05T09:00:00-05:00',
    starter: false,
    preferences: {
      goal: 'strength',
      experience: 'new',
      equipment: ['chair'],
      limitations: [],
      minutesPerSession: 20,
    },
    waivedLimitations: [],
    exercises: [buildPlanExercise('sit_to_stand'), buildPlanExercise('wall_push_up')],
    ...overrides,
  };
}
