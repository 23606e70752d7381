import { calculatePlanSeconds, createLighterExercises, generateLocalPlan } from '..';
import { assertForPlanOptions, listExerciseIds } from './fixtures';

const SQUAT = { exerciseId: 'sit_to_stand', sets: 2, reps: 12, restSec: 45 };
const JUMP_SQUAT = { exerciseId: 'jump_squat', sets: 2, reps: 6, restSec: 45 };

it('reduces 2 sets of 12 reps to 1 set of 9', () => {
  expect(createLighterExercises([SQUAT])).toEqual([
    { exerciseId: 'sit_to_stand', sets: 1, reps: 9, restSec: 45 },
  ]);
});

it('rounds a reduced hold to 5 seconds', () => {
  const [plank] = createLighterExercises([{ exerciseId: 'wall_plank', sets: 3, seconds: 25, restSec: 45 }]);

  expect(plank.seconds).toBe(20);
});

it('keeps at least 1 set of 1 rep', () => {
  expect(createLighterExercises([{ ...SQUAT, sets: 1, reps: 1 }])).toMatchObject([{ sets: 1, reps: 1 }]);
});

it('keeps the full warm-up', () => {
  const [warmUp] = createLighterExercises([{ exerciseId: 'side_step', sets: 1, seconds: 120, restSec: 0 }]);

  expect(warmUp.seconds).toBe(120);
});

it('omits a high-impact exercise', () => {
  expect(listExerciseIds(createLighterExercises([SQUAT, JUMP_SQUAT]))).toEqual(['sit_to_stand']);
});

it('keeps a high-impact exercise when the plan has no other', () => {
  expect(listExerciseIds(createLighterExercises([JUMP_SQUAT]))).toEqual(['jump_squat']);
});

it('shortens every local plan', () => {
  assertForPlanOptions((options) => {
    const { exercises } = generateLocalPlan(options);

    const lighterExercises = createLighterExercises(exercises);

    expect(calculatePlanSeconds(lighterExercises)).toBeLessThan(calculatePlanSeconds(exercises));
  });
});
