import { calculatePlanSeconds, generateLocalPlan, listSwapCandidates, swapPlanExercise } from '..';
import { assertForPlanOptions, buildPreferences } from './fixtures';

const SQUAT = { exerciseId: 'sit_to_stand', sets: 2, reps: 10, restSec: 30 };

/** Returns the arguments to swap the squat in a 10-minute plan that ends with a hold of `holdSeconds`. */
function buildSwapOptions({ sets = 2, holdSeconds = 20 } = {}) {
  return {
    exercises: [
      { ...SQUAT, sets },
      { exerciseId: 'wall_plank', sets: 1, seconds: holdSeconds, restSec: 30 },
    ],
    exerciseId: 'sit_to_stand',
    preferences: buildPreferences({ equipment: ['chair'], limitations: ['knee'], minutesPerSession: 10 }),
  };
}

function listCandidateIds(options) {
  return listSwapCandidates(options).map((exercise) => exercise.id);
}

describe('listSwapCandidates', () => {
  it('lists the other allowed exercises of the same category', () => {
    expect(listCandidateIds(buildSwapOptions())).toEqual(['shallow_wall_slide', 'seated_leg_extension']);
  });

  it('omits an exercise that is already in the plan', () => {
    const exercises = [SQUAT, { ...SQUAT, exerciseId: 'shallow_wall_slide' }];

    expect(listCandidateIds({ ...buildSwapOptions(), exercises })).toEqual(['seated_leg_extension']);
  });

  it('omits an exercise when one set of it exceeds the minutes', () => {
    expect(listCandidateIds(buildSwapOptions({ sets: 1, holdSeconds: 500 }))).toEqual(['shallow_wall_slide']);
  });
});

describe('swapPlanExercise', () => {
  it('replaces the exercise at the same index with the same sets', () => {
    const exercises = swapPlanExercise({ ...buildSwapOptions(), replacementId: 'shallow_wall_slide' });

    expect(exercises).toMatchObject([
      { exerciseId: 'shallow_wall_slide', sets: 2 },
      { exerciseId: 'wall_plank' },
    ]);
  });

  it('uses the measure of the replacement', () => {
    const exercises = swapPlanExercise({
      ...buildSwapOptions(),
      exerciseId: 'wall_plank',
      replacementId: 'dead_bug',
    });

    expect([exercises[1].reps, exercises[1].seconds]).toEqual([8, undefined]);
  });

  it('removes a set when the replacement would exceed the minutes', () => {
    const options = buildSwapOptions({ holdSeconds: 430 });

    const exercises = swapPlanExercise({ ...options, replacementId: 'seated_leg_extension' });

    expect(exercises[0].sets).toBe(1);
  });

  it('throws for a replacement that is not a candidate', () => {
    expect(() => swapPlanExercise({ ...buildSwapOptions(), replacementId: 'jump_squat' })).toThrow(
      'Invalid replacementId jump_squat: expected a swap candidate for sit_to_stand',
    );
  });

  it('never makes a local plan exceed the minutes', () => {
    assertForPlanOptions((preferences) => {
      const { exercises } = generateLocalPlan(preferences);
      const { exerciseId } = exercises[preferences.seed % exercises.length];
      const options = { exercises, exerciseId, preferences };

      const durations = listCandidateIds(options).map((replacementId) =>
        calculatePlanSeconds(swapPlanExercise({ ...options, replacementId })),
      );

      expect(durations.filter((seconds) => seconds > preferences.minutesPerSession * 60)).toEqual([]);
    });
  });
});
