import { calculatePlanSeconds, generateLocalPlan } from '..';
import { ALL_LIMITATIONS, assertForPlanOptions, buildPreferences, listExerciseIds } from './fixtures';
import { getExercise } from '../../../constants/exercises';

/** Returns the plan's exercises, each merged with its table entry. */
function generateExercises(overrides) {
  const { exercises } = generateLocalPlan({ seed: 1, ...buildPreferences(overrides) });
  return exercises.map((exercise) => ({ ...getExercise(exercise.exerciseId), ...exercise }));
}

function findByCategory(exercises, category) {
  return exercises.find((exercise) => exercise.category === category);
}

describe('generateLocalPlan for any input', () => {
  it('includes no exercise that conflicts with a limitation', () => {
    assertForPlanOptions((options) => {
      const conflicts = generateExercises(options).flatMap((exercise) => exercise.conflicts);

      expect(conflicts.filter((conflict) => options.limitations.includes(conflict))).toEqual([]);
    });
  });

  it('needs no missing equipment', () => {
    assertForPlanOptions((options) => {
      const gymEquipment = options.equipment.includes('gym') ? ['dumbbells', 'chair'] : [];
      const availableEquipment = ['none', ...options.equipment, ...gymEquipment];

      const exercises = generateExercises(options);

      expect(exercises.filter(({ equipment }) => !availableEquipment.includes(equipment))).toEqual([]);
    });
  });

  it('includes a squat, a hinge, a push and a pull', () => {
    assertForPlanOptions((options) => {
      const categories = generateExercises(options).map((exercise) => exercise.category);

      expect(categories).toEqual(expect.arrayContaining(['squat', 'hinge', 'push', 'pull']));
    });
  });

  it('starts with a warm-up and ends with a cool-down', () => {
    assertForPlanOptions((options) => {
      const exercises = generateExercises(options);

      expect([exercises[0].category, exercises.at(-1).category]).toEqual(['warm_up', 'cool_down']);
    });
  });

  it('repeats no exercise', () => {
    assertForPlanOptions((options) => {
      const exerciseIds = listExerciseIds(generateExercises(options));

      expect(exerciseIds.filter((id, index) => exerciseIds.indexOf(id) !== index)).toEqual([]);
    });
  });

  it('never exceeds the minutes', () => {
    assertForPlanOptions((options) => {
      const planSeconds = calculatePlanSeconds(generateExercises(options));

      expect(planSeconds).toBeLessThanOrEqual(options.minutesPerSession * 60);
    });
  });

  it('fills at least three quarters of a session of up to 30 minutes', () => {
    assertForPlanOptions((options) => {
      const minutesPerSession = Math.min(options.minutesPerSession, 30);

      const planSeconds = calculatePlanSeconds(generateExercises({ ...options, minutesPerSession }));

      expect(planSeconds / (minutesPerSession * 60)).toBeGreaterThanOrEqual(0.75);
    });
  });

  it('moves to the floor at most once', () => {
    assertForPlanOptions((options) => {
      const floorFlags = generateExercises(options).map(({ conflicts }) =>
        conflicts.includes('floor_transfer'),
      );

      const transferCount = floorFlags.filter(
        (isOnFloor, index) => isOnFloor && !floorFlags[index - 1],
      ).length;
      expect(transferCount).toBeLessThanOrEqual(1);
    });
  });
});

describe('generateLocalPlan', () => {
  it.each([
    { goal: 'strength', reps: 8, restSec: 75 },
    { goal: 'habits', reps: 10, restSec: 45 },
    { goal: 'weight_loss', reps: 12, restSec: 40 },
  ])('prescribes $reps reps and $restSec s of rest for the $goal goal', ({ goal, reps, restSec }) => {
    const exercises = generateExercises({ goal, experience: 'some', equipment: ['gym'] });

    expect(findByCategory(exercises, 'squat')).toMatchObject({ reps, restSec });
  });

  it.each([
    { experience: 'new', expectedSets: 2 },
    { experience: 'some', expectedSets: 3 },
  ])('limits experience $experience to $expectedSets sets in an hour', ({ experience, expectedSets }) => {
    const exercises = generateExercises({ experience, minutesPerSession: 60 });

    expect(Math.max(...exercises.map((exercise) => exercise.sets))).toBe(expectedSets);
  });

  it.each([
    { experience: 'new', expectedId: 'supported_squat' },
    { experience: 'some', expectedId: 'bodyweight_squat' },
  ])('selects $expectedId for experience $experience', ({ experience, expectedId }) => {
    const exercises = generateExercises({ experience });

    expect(findByCategory(exercises, 'squat').id).toBe(expectedId);
  });

  it.each([
    { equipment: [], expectedId: 'wall_elbow_press' },
    { equipment: ['band'], expectedId: 'band_row' },
    { equipment: ['dumbbells'], expectedId: 'one_arm_row' },
  ])('selects $expectedId for equipment $equipment', ({ equipment, expectedId }) => {
    const exercises = generateExercises({ equipment });

    expect(findByCategory(exercises, 'pull').id).toBe(expectedId);
  });

  it('substitutes a shallow wall slide for the squat with a knee limitation', () => {
    const exercises = generateExercises({ experience: 'some', limitations: ['knee'], minutesPerSession: 60 });

    expect(listExerciseIds(exercises.filter(({ category }) => category === 'squat'))).toEqual([
      'shallow_wall_slide',
    ]);
  });

  it.each([
    { minutesPerSession: 10, expectedCount: 6 },
    { minutesPerSession: 45, expectedCount: 13 },
  ])('has $expectedCount exercises in $minutesPerSession minutes', ({ minutesPerSession, expectedCount }) => {
    const exercises = generateExercises({ minutesPerSession, equipment: ['chair'] });

    expect(exercises).toHaveLength(expectedCount);
  });

  it('covers all 8 categories with every limitation and no equipment', () => {
    const exercises = generateExercises({ limitations: ALL_LIMITATIONS });

    expect(new Set(exercises.map((exercise) => exercise.category)).size).toBe(8);
  });

  it('returns the same plan for the same seed', () => {
    expect(generateExercises({ seed: 7 })).toEqual(generateExercises({ seed: 7 }));
  });

  it('varies the exercises with the seed', () => {
    const options = { experience: 'some', equipment: ['gym'] };

    expect(generateExercises({ ...options, seed: 1 })).not.toEqual(
      generateExercises({ ...options, seed: 2 }),
    );
  });
});
