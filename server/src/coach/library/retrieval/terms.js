import { stemmer } from 'stemmer';

import { CANONICAL_WORDS, STOP_WORDS } from './vocabulary.js';

const WORK_OUT_PATTERN = /\bwork(?:ing|ed)?[ -]outs?\b(?! (?:what|how|why|if|my|the)\b)/g;

/** Returns lower-case words without apostrophes, digits or punctuation. */
export function splitWords(text) {
  const normalizedText = text.toLowerCase().replace(/['’]/g, '').replace(WORK_OUT_PATTERN, 'workout');
  return normalizedText.match(/\p{L}+/gu) ?? [];
}

export function convertWordsToTerms(words) {
  return words
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => stemmer(CANONICAL_WORDS.get(word) ?? word));
}

export function extractTerms(text) {
  return convertWordsToTerms(splitWords(text));
}

/** Joins `terms` into one index key. Sorting gives "slow progress" and "progress is slow" the same key. */
export function createPhraseKey(terms) {
  return terms.toSorted().join('+');
}
