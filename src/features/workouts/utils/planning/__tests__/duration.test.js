import { calculatePlanSeconds } from '..';

const SQUAT = { exerciseId: 'sit_to_stand', sets: 1, reps: 10, restSec: 45 };

it('counts a 15 s transition and 4 s per rep, with no rest after the last set', () => {
  expect(calculatePlanSeconds([SQUAT])).toBe(55);
});

it('counts the rest between sets', () => {
  expect(calculatePlanSeconds([{ ...SQUAT, sets: 2 }])).toBe(140);
});

it('counts the rest between exercises', () => {
  expect(calculatePlanSeconds([SQUAT, { exerciseId: 'wall_plank', sets: 1, seconds: 20, restSec: 30 }])).toBe(
    135,
  );
});

it('counts both sides and 5 s to change sides', () => {
  expect(calculatePlanSeconds([{ exerciseId: 'calf_stretch', sets: 1, seconds: 30, restSec: 0 }])).toBe(80);
});
