import { distance } from 'fastest-levenshtein';

import {
  ONE_EDIT_WORDS,
  SHORT_WORDS,
  STANDARD_FORMS,
  TWO_EDIT_WORDS,
  UNCORRECTED_WORDS,
} from '../vocabulary/spelling';

/** @typedef {{ word: string, clauseIndex: number }} Token */

// A full stop before a digit is a decimal point.
const CLAUSE_BOUNDARY = /[,;:!?()\n–—]|\.(?!\d)|(?=\bbut\b)/;
const SCORE_OUT_OF_TEN = /\/10\b/g;
const WORD = /[a-z]+|\d+(?:\.\d+)?/g;

const sortLetters = (word) => [...word].sort().join('');

function isMisspelling(word, correctWord, maxEditCount) {
  if (word[0] !== correctWord[0]) return false;
  const editCount = distance(word, correctWord);
  // Levenshtein distance counts one transposition as two edits.
  return editCount <= maxEditCount || (editCount === 2 && sortLetters(word) === sortLetters(correctWord));
}

function correctSpelling(word) {
  if (UNCORRECTED_WORDS.includes(word) || STANDARD_FORMS.has(word)) return word;
  return (
    SHORT_WORDS.find((correctWord) => isMisspelling(word, correctWord, 0)) ??
    ONE_EDIT_WORDS.find((correctWord) => isMisspelling(word, correctWord, 1)) ??
    TWO_EDIT_WORDS.find((correctWord) => isMisspelling(word, correctWord, 2)) ??
    word
  );
}

/**
 * Splits text into lower-case words and numbers, with contractions expanded and misspellings corrected:
 * "Can't stop vommiting" is "can", "not", "stop", "vomiting".
 *
 * @returns {Token[]}
 */
export function tokenizeText(text) {
  return text
    .toLowerCase()
    .replace(/[’‘`´]/g, "'")
    .replaceAll("'ll", ' will')
    .replaceAll("'", '')
    .replaceAll('&', ' and ')
    .replace(SCORE_OUT_OF_TEN, ' out of 10')
    .split(CLAUSE_BOUNDARY)
    .flatMap((clause, clauseIndex) =>
      (clause.match(WORD) ?? [])
        .map(correctSpelling)
        .flatMap((word) => (STANDARD_FORMS.get(word) ?? word).split(' '))
        .map((word) => ({ word, clauseIndex })),
    );
}
