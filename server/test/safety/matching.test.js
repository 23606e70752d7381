import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createTermFinder } from '../../src/coach/safety/matching/createTermFinder.js';
import { parseVocabulary } from '../../src/coach/safety/matching/parseVocabulary.js';
import { hasSequence, hasTerm } from '../../src/coach/safety/matching/queryTerms.js';

const VERB = parseVocabulary('skip*');
const NOUN = parseVocabulary('injection, # mg');
const findTerms = createTermFinder({
  vocabularies: [VERB, NOUN],
  compounds: parseVocabulary('injection day'),
});

describe('parseVocabulary', () => {
  it('expands alternatives into phrases', () => {
    assert.deepEqual(parseVocabulary('go/move up, stop'), ['go up', 'move up', 'stop']);
  });
});

describe('findTerms', () => {
  it('finds the -ing form of an inflected entry', () => {
    assert.equal(hasTerm(findTerms('Skipping'), VERB), true);
  });

  it('does not find the past tense of an inflected entry', () => {
    assert.equal(hasTerm(findTerms('skipped'), VERB), false);
  });

  it('matches any number to #', () => {
    assert.equal(hasTerm(findTerms('17.5mg'), NOUN), true);
  });

  it('finds no term inside a compound', () => {
    assert.equal(hasTerm(findTerms('injection day'), NOUN), false);
  });
});

describe('hasSequence', () => {
  it('accepts maxGap tokens between the terms', () => {
    assert.equal(hasSequence(findTerms('skip my injection'), VERB, NOUN, 1), true);
  });

  it('rejects more than maxGap tokens between the terms', () => {
    assert.equal(hasSequence(findTerms('skip my next injection'), VERB, NOUN, 1), false);
  });

  it('rejects terms in different clauses', () => {
    assert.equal(hasSequence(findTerms('skip, injection'), VERB, NOUN, 1), false);
  });
});
