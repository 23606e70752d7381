import * as fc from 'fast-check';

export const ALL_LIMITATIONS = ['knee', 'back', 'shoulder', 'wrist', 'hip', 'balance', 'floor_transfer'];

export function buildPreferences(overrides) {
  return {
    goal: 'strength',
    experience: 'new',
    equipment: [],
    limitations: [],
    minutesPerSession: 30,
    ...overrides,
  };
}

const planOptionsArbitrary = fc.record({
  goal: fc.constantFrom('weight_loss', 'strength', 'habits'),
  experience: fc.constantFrom('new', 'some'),
  equipment: fc.subarray(['chair', 'band', 'dumbbells', 'gym']),
  limitations: fc.subarray(ALL_LIMITATIONS),
  minutesPerSession: fc.integer({ min: 10, max: 60 }),
  seed: fc.nat(),
});

const MOST_RESTRICTED_EXAMPLES = [10, 60].map((minutesPerSession) => [
  { ...buildPreferences({ limitations: ALL_LIMITATIONS, minutesPerSession }), seed: 1 },
]);

/** Calls `assertion` with seeded `generateLocalPlan` options, including every limitation with no equipment. */
export function assertForPlanOptions(assertion) {
  fc.assert(fc.property(planOptionsArbitrary, assertion), {
    seed: 1,
    numRuns: 500,
    examples: MOST_RESTRICTED_EXAMPLES,
  });
}

export function listExerciseIds(exercises) {
  return exercises.map((exercise) => exercise.exerciseId);
}
