import { ApiError } from '@/api/ApiError';

import { buildPreferences } from '../../utils/planning/__tests__/fixtures';
import { generatePlan } from '../generatePlan';

const LOCAL_PLAN = { title: 'Strength foundations', isLocal: true };

function buildReply(overrides) {
  return {
    title: 'Server plan',
    exercises: [{ exerciseId: 'wall_push_up', sets: 2, reps: 10, restSec: 45, ...overrides }],
  };
}

function generatePlanWith(generateWorkout) {
  return generatePlan({
    api: { generateWorkout },
    preferences: buildPreferences({ limitations: ['knee'] }),
    seed: 1,
  });
}

it('uses a valid reply', async () => {
  const plan = await generatePlanWith(async () => buildReply());

  expect(plan).toMatchObject({ ...buildReply(), isLocal: false });
});

it('builds the plan locally when the reply conflicts with a limitation', async () => {
  const plan = await generatePlanWith(async () => buildReply({ exerciseId: 'supported_squat' }));

  expect(plan).toMatchObject(LOCAL_PLAN);
});

it('builds the plan locally when the request fails', async () => {
  const error = new ApiError({ code: 'no_connection', message: 'Network Error' });

  const plan = await generatePlanWith(() => Promise.reject(error));

  expect(plan).toMatchObject(LOCAL_PLAN);
});

it('sends neither the limitations nor the equipment', async () => {
  const generateWorkout = jest.fn(async () => buildReply());

  await generatePlanWith(generateWorkout);

  expect(Object.keys(generateWorkout.mock.lastCall[0])).toEqual([
    'goal',
    'experience',
    'minutesPerSession',
    'candidateExercises',
  ]);
});
