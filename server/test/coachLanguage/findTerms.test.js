import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { CHEST, CONDITION, findTerms, hasTerm, MEDICATION, PAIN } from '@evenpace/coach-language';

const listTexts = (text) => findTerms(text).map((term) => term.text);

describe('findTerms', () => {
  for (const [description, text, expectedTexts] of [
    ['expands a contraction with a typographic apostrophe', 'Can’t', ['can not']],
    ['reads a decimal comma', '7,5', ['7.5']],
    ['reads a thousands separator', '1,200', ['1200']],
    ['separates a number from its unit', '5mg', ['5', 'mg']],
    ['reads full-width and accented letters', 'ｄｏｓé', ['dose']],
    ['corrects one wrong letter', 'mounjarp', ['mounjaro']],
    ['corrects transposed letters', 'chset', ['chest']],
    ['corrects a misspelt contraction', 'cnat', ['can not']],
    ['keeps a common word that resembles a symptom', 'smelling', ['smelling']],
    ['prefers the longest phrase', 'chest press', ['chest press']],
    ['ends a sentence at a line break', 'no\nchest', ['no', '.', 'chest']],
    ['finds nothing in text without words', '🎉', []],
  ]) {
    it(description, () => {
      assert.deepEqual(listTexts(text), expectedTexts);
    });
  }

  it('recognizes an unlisted medicine by its suffix', () => {
    assert.equal(hasTerm(findTerms('telmisartan'), [MEDICATION]), true);
  });

  it('recognizes an unlisted condition by its suffix', () => {
    assert.equal(hasTerm(findTerms('costochondritis'), [CONDITION]), true);
  });

  it('masks every finding of a denied list', () => {
    assert.equal(hasTerm(findTerms('no vomiting or chest pain'), [CHEST, PAIN]), false);
  });

  it('keeps a finding that follows the denial of another', () => {
    assert.equal(hasTerm(findTerms('no fever, chest pain'), [CHEST]), true);
  });

  it('keeps a finding whose negation expresses severity', () => {
    assert.equal(hasTerm(findTerms('never had pain like this'), [PAIN]), true);
  });
});
