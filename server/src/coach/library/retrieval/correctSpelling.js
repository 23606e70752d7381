import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';

import { splitWords } from './terms.js';
import { CANONICAL_WORDS, OUT_OF_SCOPE_KEYWORDS, STOP_WORDS } from './vocabulary.js';
import { TOPICS } from '../topics/index.js';

const MIN_WORD_LENGTH = 4;
const MAX_WORD_LENGTH = 16;
const MAX_EDIT_DISTANCE = 2;
const MIN_LENGTH_FOR_ANY_EDIT = 8;

const searchableWords = new Set([
  ...TOPICS.flatMap(({ keywords, relatedWords }) => splitWords(`${keywords} ${relatedWords}`)),
  ...CANONICAL_WORDS.keys(),
]);

/** The library's own prose serves as a dictionary of words that need no correction. */
const knownStems = new Set(
  [
    ...searchableWords,
    ...STOP_WORDS,
    ...splitWords(OUT_OF_SCOPE_KEYWORDS),
    ...TOPICS.flatMap(({ passages }) => passages.flatMap(splitWords)),
  ].map(stemmer),
);

/** A typo rarely changes the first letter, and one index for each letter keeps a fuzzy search short. */
const indexByInitial = new Map();
for (const word of searchableWords) {
  if (!indexByInitial.has(word[0])) {
    indexByInitial.set(word[0], new MiniSearch({ fields: ['id'] }));
  }
  indexByInitial.get(word[0]).add({ id: word });
}

function sortLetters(word) {
  return [...word].sort().join('');
}

function extractConsonants(word) {
  return word.replace(/[aeiou]/g, '').replace(/(.)\1/g, '$1');
}

/** An arbitrary edit turns one short word into another ("wife", "wine"), so only typical typos count. */
function isLikelyTypo(word, candidate) {
  if (word.length >= MIN_LENGTH_FOR_ANY_EDIT || sortLetters(word) === sortLetters(candidate)) {
    return true;
  }
  return candidate.length > MIN_WORD_LENGTH && extractConsonants(word) === extractConsonants(candidate);
}

/** Returns the searchable word that `word` misspells, or `word` itself. */
export function correctSpelling(word) {
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH || knownStems.has(stemmer(word))) {
    return word;
  }
  const candidates = indexByInitial.get(word[0])?.search(word, { fuzzy: MAX_EDIT_DISTANCE }) ?? [];
  return candidates.find(({ id }) => isLikelyTypo(word, id))?.id ?? word;
}
