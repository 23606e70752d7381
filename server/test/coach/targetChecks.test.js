import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { hasTargetConflict } from '../../src/coach/model/targetChecks.js';
import { SUMMARY } from '../support/requestBodies.js';

describe('hasTargetConflict', () => {
  for (const [replyText, expected] of [
    ['You averaged 72 g of protein, and your target is 95g.', false],
    ['Your targets are 1400 calories and 76 fl oz of water.', false],
    ['Walk for 10 minutes, then do 2 sets of 8 lunges.', false],
    ['Aim for 30 grams at each meal.', true],
    ['Drink 2.5 litres a day.', true],
    ['Drink eight glasses a day.', true],
    ['Try a 1,000-calorie day.', true],
    ['Drink 95 oz a day.', true],
  ]) {
    it(`returns ${expected} for "${replyText}"`, () => {
      assert.equal(hasTargetConflict(replyText, SUMMARY), expected);
    });
  }

  it('allows no amount without a summary', () => {
    assert.equal(hasTargetConflict('Aim for 95 g of protein.', undefined), true);
  });

  for (const [target, replyText] of [
    ['proteinG', 'Add protein to each meal.'],
    ['waterMl', 'Sip through the day to stay hydrated.'],
    ['kcal', 'Smaller plates help with weight loss.'],
  ]) {
    it(`objects to "${replyText}" only when the ${target} target is null`, () => {
      const flaggedSummary = { ...SUMMARY, targets: { ...SUMMARY.targets, [target]: null } };

      const results = [SUMMARY, flaggedSummary].map((summary) => hasTargetConflict(replyText, summary));

      assert.deepEqual(results, [false, true]);
    });
  }
});
