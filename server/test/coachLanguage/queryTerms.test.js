import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { CHEST, findTerms, hasPair, hasSequence, PAIN, splitSentences } from '@evenpace/coach-language';

const CHEST_THEN_PAIN = [[CHEST], [PAIN]];

describe('hasSequence', () => {
  it('accepts a gap of maxGap terms', () => {
    assert.equal(hasSequence(findTerms('chest really hurts'), CHEST_THEN_PAIN, 1), true);
  });

  it('refuses a longer gap', () => {
    assert.equal(hasSequence(findTerms('chest really really hurts'), CHEST_THEN_PAIN, 1), false);
  });

  it('refuses the reverse order', () => {
    assert.equal(hasSequence(findTerms('painful chest'), CHEST_THEN_PAIN, 1), false);
  });
});

describe('hasPair', () => {
  it('accepts the reverse order', () => {
    assert.equal(hasPair(findTerms('painful chest'), CHEST_THEN_PAIN, 1), true);
  });
});

describe('splitSentences', () => {
  it('does not split at a decimal point', () => {
    assert.equal(splitSentences(findTerms('I lost 2.5 kg. Is that good?')).length, 2);
  });
});
