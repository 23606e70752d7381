import { EXERCISES } from '../../constants/exercises';

/** A gym bench substitutes for a chair. */
const EQUIPMENT_IN_GYM = ['dumbbells', 'chair'];

/** Returns the table entries that suit `experience`, need only `equipment` and conflict with no limitation. */
export function listAllowedExercises({ experience, equipment, limitations }) {
  const availableEquipment = ['none', ...equipment, ...(equipment.includes('gym') ? EQUIPMENT_IN_GYM : [])];

  return EXERCISES.filter(
    (exercise) =>
      availableEquipment.includes(exercise.equipment) &&
      (exercise.level === 'new' || experience === 'some') &&
      !exercise.conflicts.some((conflict) => limitations.includes(conflict)),
  );
}
