import { getExercise } from '../constants/exercises';

const LOADED_EQUIPMENT_STEPS = { dumbbells: { kg: 0.5, lb: 1 }, gym: { kg: 2.5, lb: 5 } };

/** People who weigh themselves in stones lift in pounds. */
export function getLoadUnit(weightUnit) {
  return weightUnit === 'kg' ? 'kg' : 'lb';
}

/** Returns the smallest change of load in `loadUnit`, or undefined for an exercise that takes no load. */
export function getLoadStep(exerciseId, loadUnit) {
  const { equipment, category } = getExercise(exerciseId);
  return category === 'warm_up' ? undefined : LOADED_EQUIPMENT_STEPS[equipment]?.[loadUnit];
}
