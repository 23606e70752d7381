import { distance } from 'fastest-levenshtein';
import MiniSearch from 'minisearch';

import { splitWords, stemWord } from './terms.js';
import { CANONICAL_WORDS, OUT_OF_SCOPE_KEYWORDS, STOP_WORDS } from './vocabulary.js';
import { TOPICS } from '../topics/index.js';

const MIN_WORD_LENGTH = 4;
const MAX_WORD_LENGTH = 16;
const MAX_EDIT_DISTANCE = 2;
const MAX_SEARCH_COUNT = 20;

const searchableWords = new Set([
  ...TOPICS.flatMap(({ searchText }) => splitWords(searchText)),
  ...CANONICAL_WORDS.keys(),
  ...STOP_WORDS,
]);

/** The library's own prose serves as a dictionary of words that need no correction. */
const knownStems = new Set(
  [
    ...searchableWords,
    ...OUT_OF_SCOPE_KEYWORDS.flatMap(splitWords),
    ...TOPICS.flatMap(({ passages }) => passages.flatMap(splitWords)),
  ].map(stemWord),
);

/** A typo rarely changes the first letter, and one index for each letter keeps a fuzzy search short. */
const indexByInitial = new Map();
for (const word of searchableWords) {
  if (!indexByInitial.has(word[0])) {
    indexByInitial.set(word[0], new MiniSearch({ fields: ['id'] }));
  }
  indexByInitial.get(word[0]).add({ id: word });
}

function isTransposition(word, candidate) {
  const index = [...word].findIndex((letter, letterIndex) => letter !== candidate[letterIndex]);
  return candidate === word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2);
}

function collapseRepeats(word) {
  return word.replace(/(.)\1+/g, '$1');
}

function extractConsonants(word) {
  return collapseRepeats(
    word
      .replace(/c[hk]?/g, 'k')
      .replace(/z/g, 's')
      .replace(/[aeiou]/g, ''),
  );
}

function isOneEdit(word, candidate) {
  return distance(word, candidate) === 1;
}

function isDoubledLetter(word, candidate) {
  return collapseRepeats(word) === collapseRepeats(candidate);
}

function isOmission(word, candidate) {
  return candidate.length > word.length && isOneEdit(word, candidate);
}

function isPhonetic(word, candidate) {
  return extractConsonants(word) === extractConsonants(candidate);
}

/** Most likely first. An arbitrary edit turns one short word into another: "wife" into "wine". */
const TYPO_KINDS = [
  { minLength: MIN_WORD_LENGTH, isMatch: isTransposition },
  { minLength: 5, isMatch: isDoubledLetter },
  { minLength: 5, isMatch: isOmission },
  { minLength: 6, isMatch: (word, candidate) => isOneEdit(word, candidate) && isPhonetic(word, candidate) },
  { minLength: 7, isMatch: isOneEdit },
  { minLength: 7, isMatch: isPhonetic },
  { minLength: 11, isMatch: () => true },
];

export function isKnownStem(stem) {
  return knownStems.has(stem);
}

function isUnknownWord(word) {
  return word.length >= MIN_WORD_LENGTH && word.length <= MAX_WORD_LENGTH && !isKnownStem(stemWord(word));
}

/** Returns "snack" for "snacky". */
function findBaseWord(word) {
  return [word.replace(/(y|ish)$/, ''), word.replace(/ey$/, '')].find(
    (baseWord) => baseWord.length > MIN_WORD_LENGTH && searchableWords.has(baseWord),
  );
}

function findCorrection(word) {
  const candidates = indexByInitial.get(word[0])?.search(word, { fuzzy: MAX_EDIT_DISTANCE }) ?? [];
  const corrections = TYPO_KINDS.filter(({ minLength }) => word.length >= minLength).flatMap(({ isMatch }) =>
    candidates.map(({ id }) => id).filter((candidate) => isMatch(word, candidate)),
  );
  return corrections.find((correction) => !STOP_WORDS.has(correction)) ?? corrections[0];
}

/** Replaces misspellings of searchable words. MAX_SEARCH_COUNT bounds the cost of a nonsense message. */
export function correctSpelling(words) {
  const unknownWords = words.filter(isUnknownWord).slice(0, MAX_SEARCH_COUNT);
  const corrections = new Map(unknownWords.map((word) => [word, findBaseWord(word) ?? findCorrection(word)]));
  return words.map((word) => corrections.get(word) ?? word);
}
