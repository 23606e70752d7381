import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { defineTerms, matchNumberBetween } from '../../src/coach/safety/matching/pattern.js';
import { tokenizeText } from '../../src/coach/safety/matching/tokenizeText.js';

const SKIP = defineTerms('skip');

const CASES = [
  ['a term matches whole words only', SKIP, 'skipper', false],
  ['a final * accepts any suffix', defineTerms('skip*'), 'skipping', true],
  ['a # matches a decimal joined to its unit', defineTerms('# mg'), '2.5mg', true],
  ['a term does not span clauses', defineTerms('go up'), 'off you go, up the stairs', false],
  ['followedBy accepts a gap of maxGap', SKIP.followedBy('dose', 2), 'skip my next dose', true],
  ['followedBy rejects a longer gap', SKIP.followedBy('dose', 1), 'skip my next dose', false],
  ['followedBy does not span sentences', SKIP.followedBy('dose', 2), 'Skip it. Dose logged.', false],
  ['near accepts the reverse order', SKIP.near('dose', 1), 'dose to skip', true],
  ['unlessPrecededBy applies within a clause', SKIP.unlessPrecededBy('not'), "don't skip", false],
  ['unlessPrecededBy ignores an earlier clause', SKIP.unlessPrecededBy('not'), 'if not, skip', true],
  ['unlessPartOf keeps other occurrences', SKIP.unlessPartOf('skip rope'), 'skip rope or skip it', true],
  ['a thousands separator does not split a number', matchNumberBetween(100, 900), '1,500', false],
];

describe('patterns', () => {
  for (const [title, pattern, text, isExpectedFound] of CASES) {
    it(title, () => {
      const isFound = pattern.isFoundIn(tokenizeText(text));

      assert.equal(isFound, isExpectedFound);
    });
  }
});
