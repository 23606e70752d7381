import { EXERCISES, getExercise } from '..';

it('fits the limit of 100 candidates in POST /workouts/generate', () => {
  expect(EXERCISES.length).toBeLessThanOrEqual(100);
});

it('has unique ids', () => {
  expect(EXERCISES.filter((exercise) => getExercise(exercise.id) !== exercise)).toEqual([]);
});

it('has two or three cues for every exercise', () => {
  expect(new Set(EXERCISES.map((exercise) => exercise.cues.length))).toEqual(new Set([2, 3]));
});

it('names only known limitations as conflicts', () => {
  expect(new Set(EXERCISES.flatMap((exercise) => exercise.conflicts))).toEqual(
    new Set(['knee', 'back', 'shoulder', 'wrist', 'hip', 'balance', 'floor_transfer']),
  );
});

it('returns undefined for an unknown exerciseId', () => {
  expect(getExercise('constructor')).toBeUndefined();
});
