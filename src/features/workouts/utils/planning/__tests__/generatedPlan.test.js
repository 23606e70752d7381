import { convertGeneratedPlan } from '..';
import { buildPreferences } from './fixtures';

const preferences = buildPreferences({ equipment: ['chair'], limitations: ['knee'], minutesPerSession: 10 });
const SQUAT = { exerciseId: 'sit_to_stand', sets: 2, reps: 10, restSec: 45 };
const PLANK = { exerciseId: 'wall_plank', sets: 1, seconds: 20, restSec: 30 };

it('completes a valid reply from the exercise table', () => {
  const plan = convertGeneratedPlan({
    reply: { title: 'Chair strength', exercises: [SQUAT, PLANK] },
    preferences,
  });

  expect(plan).toEqual({
    title: 'Chair strength',
    exercises: [
      {
        ...SQUAT,
        name: 'Sit to stand',
        equipment: 'chair',
        modification: 'use a higher seat, or push off with your hands',
      },
      { ...PLANK, name: 'Wall plank', equipment: 'none', modification: 'stand closer to the wall' },
    ],
  });
});

it.each([
  ['no exercises', []],
  ['a null exercise', [null]],
  ['an unknown exercise', [PLANK, { ...SQUAT, exerciseId: 'barbell_snatch' }]],
  ['a duplicate exercise', [SQUAT, SQUAT]],
  ['a conflict', [{ ...SQUAT, exerciseId: 'supported_squat' }]],
  ['missing equipment', [{ ...SQUAT, exerciseId: 'band_row' }]],
  ['an exercise above the experience', [{ ...SQUAT, exerciseId: 'incline_push_up' }]],
  ['500 reps', [{ ...SQUAT, reps: 500 }]],
  ['51 reps', [{ ...SQUAT, sets: 1, reps: 51 }]],
  ['fractional reps', [{ ...SQUAT, reps: 8.5 }]],
  ['reps as a string', [{ ...SQUAT, reps: '10' }]],
  ['0 sets', [{ ...SQUAT, sets: 0 }]],
  ['a 181-second hold', [{ ...PLANK, seconds: 181 }]],
  ['a negative rest', [{ ...SQUAT, restSec: -1 }]],
  ['seconds for an exercise measured in reps', [{ ...PLANK, exerciseId: 'sit_to_stand' }]],
  ['reps for an exercise measured in seconds', [{ ...SQUAT, exerciseId: 'wall_plank' }]],
  ['both reps and seconds', [{ ...SQUAT, seconds: 20 }]],
  ['a duration above the minutes', [{ ...SQUAT, sets: 4, restSec: 180 }]],
])('returns null for a reply with %s', (_description, exercises) => {
  expect(convertGeneratedPlan({ reply: { title: 'Chair strength', exercises }, preferences })).toBeNull();
});

it.each([
  ['undefined', undefined],
  ['null', null],
  ['truncated JSON', '{"title":"Chair strength","exercises":[{"exer'],
  ['untitled', { title: ' ', exercises: [SQUAT] }],
])('returns null when the reply is %s', (_description, reply) => {
  expect(convertGeneratedPlan({ reply, preferences })).toBeNull();
});
