import { stemmer } from 'stemmer';

import { IDIOM_REPLACEMENTS } from './idioms.js';
import { CANONICAL_WORDS, GENERIC_WORDS, STOP_WORDS, UNSTEMMED_WORDS } from './vocabulary.js';

/** Returns lower-case words without apostrophes, digits or punctuation. */
export function splitWords(text) {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/\p{L}+/gu) ?? []
  );
}

export function stemWord(word) {
  return UNSTEMMED_WORDS.has(word) ? word : stemmer(word);
}

function replaceIdioms(words) {
  return IDIOM_REPLACEMENTS.reduce(
    (text, [pattern, word]) => text.replace(pattern, word),
    words.join(' '),
  ).split(' ');
}

export function convertWordsToTerms(words) {
  return replaceIdioms(words)
    .filter((word) => word !== '' && !STOP_WORDS.has(word))
    .map((word) => stemWord(CANONICAL_WORDS.get(word) ?? word));
}

export function extractTerms(text) {
  return convertWordsToTerms(splitWords(text));
}

const GENERIC_TERMS = new Set(extractTerms(GENERIC_WORDS));

export function isSpecificTerm(term) {
  return !GENERIC_TERMS.has(term);
}
