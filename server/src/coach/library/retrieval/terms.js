import { stemmer } from 'stemmer';

import { SYNONYMS } from './synonyms.js';
import { STOP_WORDS, UNSTEMMED_WORDS } from './vocabulary.js';

const canonicalBySynonym = new Map(
  Object.entries(SYNONYMS).flatMap(([canonical, synonyms]) =>
    synonyms.split(/,\s+/).map((synonym) => [synonym, canonical]),
  ),
);

// Reverse alphabetical order puts "no one" before "no", so that the longer synonym wins.
const SYNONYM_PATTERN = new RegExp(
  `\\b(${[...canonicalBySynonym.keys()].sort().reverse().join('|')})\\b`,
  'g',
);

/** Returns lower-case words without apostrophes, digits or punctuation. */
export function splitWords(text) {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/\p{L}+/gu) ?? []
  );
}

export function replaceSynonyms(words) {
  const text = words.join(' ').replace(SYNONYM_PATTERN, (synonym) => canonicalBySynonym.get(synonym));
  return text === '' ? [] : text.split(' ');
}

export function stemWord(word) {
  return UNSTEMMED_WORDS.has(word) ? word : stemmer(word);
}

/** A term is the stem of a word that is not a stop word. */
export function convertWordsToTerms(words) {
  return words.filter((word) => !STOP_WORDS.has(word)).map(stemWord);
}

export function extractTerms(text) {
  return convertWordsToTerms(replaceSynonyms(splitWords(text)));
}
