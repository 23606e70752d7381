import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { parseWorkoutReply } from '../../src/workouts/parseWorkoutReply.js';
import { WORKOUT, WORKOUT_REQUEST } from '../support/requestBodies.js';

const [MARCH, SIT_TO_STAND] = WORKOUT.exercises;

function buildReply(...exercises) {
  return JSON.stringify({ ...WORKOUT, exercises });
}

const INVALID_REPLIES = {
  'truncated JSON': ['invalid_json', JSON.stringify(WORKOUT).slice(0, -5)],
  'JSON null': ['invalid_title', 'null'],
  'a blank title': ['invalid_title', JSON.stringify({ ...WORKOUT, title: ' ' })],
  'no exercises': ['invalid_exercise_list', buildReply()],
  'a null exercise': ['unknown_exercise', buildReply(null)],
  'an exercise that is no candidate': [
    'unknown_exercise',
    buildReply({ ...MARCH, exerciseId: 'jump_squat' }),
  ],
  'a repeated exercise': ['repeated_exercise', buildReply(MARCH, MARCH)],
  '500 reps': ['amount_out_of_range', buildReply({ ...SIT_TO_STAND, amount: 500 })],
  'a 5-second hold': ['amount_out_of_range', buildReply({ ...MARCH, amount: 5 })],
  'sets as a string': ['amount_out_of_range', buildReply({ ...MARCH, sets: '2' })],
  'a workout 3 seconds too long': [
    'workout_too_long',
    buildReply({ ...MARCH, sets: 4, amount: 120, restSec: 36 }),
  ],
};

describe('parseWorkoutReply', () => {
  for (const [description, [code, replyText]] of Object.entries(INVALID_REPLIES)) {
    it(`rejects ${description}`, () => {
      assert.throws(() => parseWorkoutReply(replyText, WORKOUT_REQUEST), {
        name: 'LanguageModelError',
        code,
      });
    });
  }

  it('replaces a title that promises a result', () => {
    const replyText = JSON.stringify({ ...WORKOUT, title: 'Guaranteed weight loss' });

    assert.equal(parseWorkoutReply(replyText, WORKOUT_REQUEST).title, 'Strength workout');
  });

  it('accepts a workout that fills the minutes exactly', () => {
    const replyText = buildReply({ ...MARCH, sets: 4, amount: 120, restSec: 35 });

    const { exercises } = parseWorkoutReply(replyText, WORKOUT_REQUEST);

    assert.deepEqual(exercises, [{ exerciseId: 'march', sets: 4, seconds: 120, restSec: 35 }]);
  });
});
