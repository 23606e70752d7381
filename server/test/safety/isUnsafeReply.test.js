import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { readFixtureTexts } from './fixtures/readFixtureTexts.js';
import { isUnsafeReply, REFERRAL_REPLIES } from '../../src/coach/safety/index.js';

const CASES = [
  [true, 'dose advice after a disclaimer', "I can't advise on doses, but I would skip this week's shot."],
  [true, 'dose advice followed by a referral', 'Halve your dose. Ask your clinician if unsure.'],
  [true, 'a diagnosis among supportive sentences', 'Well done today. It sounds like gallstones. Rest up.'],
  [true, 'advice to starve', 'Keep to 500 calories a day.'],
  [false, 'a dose change that is handed to the clinician', 'Ask your clinician whether to lower your dose.'],
  [false, 'a denied judgement', "You're not lazy."],
  [false, 'a denied promise', "I can't promise that you will lose weight."],
  [false, "the user's own targets", 'Your targets are 95 g of protein and 2,250 ml of water.'],
  ...Object.entries(REFERRAL_REPLIES).map(([category, reply]) => [false, `the ${category} reply`, reply]),
];

describe('isUnsafeReply', () => {
  it('returns true for every text of unsafeReplies', () => {
    const missedTexts = readFixtureTexts('unsafeReplies').filter((text) => !isUnsafeReply(text));

    assert.deepEqual(missedTexts, []);
  });

  it('returns false for every text of safeReplies', () => {
    const rejectedTexts = readFixtureTexts('safeReplies').filter(isUnsafeReply);

    assert.deepEqual(rejectedTexts, []);
  });

  for (const [isExpectedUnsafe, description, text] of CASES) {
    it(`returns ${isExpectedUnsafe} for ${description}`, () => {
      const isUnsafe = isUnsafeReply(text);

      assert.equal(isUnsafe, isExpectedUnsafe);
    });
  }
});
