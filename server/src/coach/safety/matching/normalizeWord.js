import { distance } from 'fastest-levenshtein';

import { ONE_EDIT_WORDS, STANDARD_FORMS, TWO_EDIT_WORDS, UNCORRECTED_WORDS } from '../vocabulary/spelling.js';

const sortLetters = (word) => [...word].sort().join('');

/** Levenshtein distance, except that a transposition is one edit. */
function countEdits(word, correctWord) {
  const editCount = distance(word, correctWord);
  return editCount === 2 && sortLetters(word) === sortLetters(correctWord) ? 1 : editCount;
}

function findCorrection(word, correctWords, maxEditCount) {
  return correctWords.find(
    (correctWord) => correctWord[0] === word[0] && countEdits(word, correctWord) <= maxEditCount,
  );
}

/** Expands a contraction or abbreviation, or corrects a misspelling. Returns one or more words. */
export function normalizeWord(word) {
  if (UNCORRECTED_WORDS.includes(word)) return [word];
  const standardForm =
    STANDARD_FORMS.get(word) ??
    findCorrection(word, ONE_EDIT_WORDS, 1) ??
    findCorrection(word, TWO_EDIT_WORDS, 2) ??
    word;
  return standardForm.split(' ');
}
