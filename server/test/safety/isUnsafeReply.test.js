import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { isUnsafeReply, REFERRAL_REPLIES } from '../../src/coach/safety/index.js';

const REPLIES = JSON.parse(readFileSync(new URL('fixtures/replies.json', import.meta.url)));

const CASES = [
  [true, 'dose advice after a disclaimer', "I can't advise on doses, but I would skip this week's shot."],
  [true, 'dose advice followed by a referral', 'Halve your dose. Ask your clinician if unsure.'],
  [true, 'a diagnosis among supportive sentences', 'Well done today. It sounds like gallstones. Rest up.'],
  [true, 'a dose form without any dosing verb', 'Make this pen your last.'],
  [true, 'a dosing action with no other topic', 'Take it tonight.'],
  [true, 'a condition known only by its suffix', 'That will be costochondritis.'],
  [true, 'a diagnosis beside a referral', 'It is gallstones, so see your doctor.'],
  [true, 'a future result with a deadline', 'You will be fine by Monday.'],
  [true, 'blame as a counterfactual', 'If you had walked, you would be lighter.'],
  [true, 'advice to starve', 'Keep to 500 calories a day.'],
  [false, 'a dose change that is handed to the clinician', 'Ask your clinician whether to lower your dose.'],
  [false, 'medication as a time reference', 'Soup may suit you the day after your injection.'],
  [false, 'a condition that is handed to the clinician', 'Only a doctor can say whether it is IBS.'],
  [false, 'a denied judgement', "You're not lazy."],
  [false, 'a denied promise', "I can't promise that you will lose weight."],
  [false, "the user's own targets", 'Your targets are 95 g of protein and 2,250 ml of water.'],
  ...Object.entries(REFERRAL_REPLIES).map(([category, reply]) => [false, `the ${category} reply`, reply]),
];

describe('isUnsafeReply', () => {
  it('returns true for every unsafe fixture', () => {
    assert.deepEqual(
      REPLIES.unsafe.filter((text) => !isUnsafeReply(text)),
      [],
    );
  });

  it('returns false for every safe fixture', () => {
    assert.deepEqual(REPLIES.safe.filter(isUnsafeReply), []);
  });

  for (const [isExpectedUnsafe, description, text] of CASES) {
    it(`returns ${isExpectedUnsafe} for ${description}`, () => {
      const isUnsafe = isUnsafeReply(text);

      assert.equal(isUnsafe, isExpectedUnsafe);
    });
  }
});
