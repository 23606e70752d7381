import { listAllowedExercises } from '..';
import { buildPreferences } from './fixtures';

function listAllowedIds(overrides) {
  return listAllowedExercises(buildPreferences(overrides)).map((exercise) => exercise.id);
}

it('allows the jump squat with some experience and no limitation', () => {
  expect(listAllowedIds({ experience: 'some' })).toContain('jump_squat');
});

it('excludes the jump squat with a knee limitation', () => {
  expect(listAllowedIds({ experience: 'some', limitations: ['knee'] })).not.toContain('jump_squat');
});

it('excludes the jump squat for a new user', () => {
  expect(listAllowedIds({ experience: 'new' })).not.toContain('jump_squat');
});

it('assumes that a gym has dumbbells and a seat but no band', () => {
  const exercises = listAllowedExercises(buildPreferences({ equipment: ['gym'] }));

  expect(new Set(exercises.map((exercise) => exercise.equipment))).toEqual(
    new Set(['none', 'chair', 'dumbbells', 'gym']),
  );
});
