import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createScorer, findTerms } from '@evenpace/coach-language';

function scoreText(text, pointTable) {
  const scoreTerms = createScorer({ labels: ['first', 'second'], basePoints: [-500, -500], pointTable });
  const { label, probability } = scoreTerms(findTerms(text));
  return { label, percent: Math.round(probability * 100) };
}

describe('createScorer', () => {
  it('gives 0% to a text without a listed feature', () => {
    assert.equal(scoreText('hello', 'text has CHEST 5000 0').percent, 0);
  });

  it('gives 50% when the scaled points cancel the base points', () => {
    assert.equal(scoreText('my chest hurts', 'CHEST then PAIN 1000 0').percent, 50);
  });

  it('does not match a pair in reverse order', () => {
    assert.equal(scoreText('my chest hurts', 'PAIN then CHEST 5000 0').percent, 0);
  });

  it('does not match an adjacent pair across an unlisted word', () => {
    assert.equal(scoreText('red fox den', 'red next den 5000 0').percent, 0);
  });

  it('counts a repeated feature once', () => {
    assert.equal(scoreText('chest chest chest', 'text has CHEST 1000 0').percent, 50);
  });

  it('returns the label with the most points', () => {
    assert.equal(scoreText('my chest hurts', 'CHEST then PAIN 10 20').label, 'second');
  });

  it('does not overflow on a very large total', () => {
    assert.equal(scoreText('chest', 'text has CHEST 1000000 0').percent, 100);
  });
});
