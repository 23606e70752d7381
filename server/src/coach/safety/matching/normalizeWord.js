import { distance } from 'fastest-levenshtein';

import { ONE_EDIT_WORDS, STANDARD_FORMS, TWO_EDIT_WORDS } from '../vocabulary/spelling.js';
import {
  CONDITION_SUFFIX,
  DECIMAL_STRENGTHS,
  INTEGER_STRENGTHS,
  MEDICINE_SUFFIX,
} from '../vocabulary/wordClasses.js';

const MIN_CORRECTED_LENGTH = 5;
const CORRECTIONS = [
  ...ONE_EDIT_WORDS.map((correctWord) => ({ correctWord, maxEditCount: 1 })),
  ...TWO_EDIT_WORDS.map((correctWord) => ({ correctWord, maxEditCount: 2 })),
];

const sortLetters = (word) => [...word].sort().join('');

/** Levenshtein distance, except that a transposition is one edit. */
function countEdits(word, correctWord) {
  const editCount = distance(word, correctWord);
  return editCount === 2 && sortLetters(word) === sortLetters(correctWord) ? 1 : editCount;
}

function findCorrection(word) {
  return CORRECTIONS.find(
    ({ correctWord, maxEditCount }) =>
      Math.abs(word.length - correctWord.length) <= maxEditCount &&
      correctWord[0] === word[0] &&
      countEdits(word, correctWord) <= maxEditCount,
  )?.correctWord;
}

function classifyNumber(value) {
  if (DECIMAL_STRENGTHS.has(value)) return '<strength>';
  return INTEGER_STRENGTHS.has(value) ? '<integer-strength>' : '<number>';
}

/**
 * Expands a contraction, corrects a misspelling, or replaces `word` with its class, such as `<number>`.
 *
 * @param {string} word
 * @param {Set<string>} knownWords Words that are never corrected or classified.
 * @returns {string[]}
 */
export function normalizeWord(word, knownWords) {
  if (STANDARD_FORMS.has(word)) return STANDARD_FORMS.get(word);
  if (knownWords.has(word)) return [word];
  if (/\d/.test(word)) return [classifyNumber(Number(word))];
  if (word.length < MIN_CORRECTED_LENGTH) return [word];
  if (CONDITION_SUFFIX.test(word)) return ['<condition>'];
  return [findCorrection(word) ?? (MEDICINE_SUFFIX.test(word) ? '<medicine>' : word)];
}
