import SearchableMap from 'minisearch/SearchableMap';

import { EXAMPLES_BY_TOPIC_ID } from './examples.js';
import { SYNONYMS } from './synonyms.js';
import { splitWords, stemWord } from './terms.js';
import { MATCHING_BY_TOPIC_ID } from '../matching/index.js';
import { TOPICS } from '../topics/index.js';

// An edit turns one short word into another: "wife" into "wine".
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MAX_WORD_LENGTH = 16;

const keywordTexts = Object.values(MATCHING_BY_TOPIC_ID).flatMap(({ keywords }) => keywords);
const keywords = new Set([...keywordTexts, ...Object.values(SYNONYMS)].flatMap(splitWords));

/** The library's own text serves as a dictionary of words that need no correction. */
const knownWords = new Set([
  ...keywords,
  ...[...EXAMPLES_BY_TOPIC_ID.values()].flat().flatMap(({ words }) => words),
  ...TOPICS.flatMap(({ passages }) => passages).flatMap(splitWords),
]);
const knownStems = new Set([...knownWords].map(stemWord));

/** A typo rarely changes the first letter, and one index for each letter keeps a fuzzy search short. */
const indexByInitial = new Map();
for (const keyword of keywords) {
  if (!indexByInitial.has(keyword[0])) indexByInitial.set(keyword[0], new SearchableMap());
  indexByInitial.get(keyword[0]).set(keyword, true);
}

function isPossibleTypo(word) {
  const hasSuitableLength = word.length >= MIN_LENGTH_FOR_ONE_EDIT && word.length <= MAX_WORD_LENGTH;
  return hasSuitableLength && !knownWords.has(word) && !knownStems.has(stemWord(word));
}

/** MiniSearch counts a swap of adjacent letters as two edits, although it is the most common typo. */
function findTransposedKeyword(word) {
  for (let index = 1; index < word.length - 1; index += 1) {
    const candidate = word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2);
    if (keywords.has(candidate)) return candidate;
  }
  return undefined;
}

/** Of equally similar keywords the longest wins, because letters are omitted more often than added. */
function findSimilarKeyword(word) {
  const maxDistance = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const matches = indexByInitial.get(word[0])?.fuzzyGet(word, maxDistance) ?? [];
  const [closest] = Array.from(matches, ([keyword, [, distance]]) => ({ keyword, distance })).sort(
    (first, second) => first.distance - second.distance || second.keyword.length - first.keyword.length,
  );
  return closest?.keyword;
}

/** Returns the keyword that `word` misspells, or else `word`. */
export function correctSpelling(word) {
  return isPossibleTypo(word) ? (findTransposedKeyword(word) ?? findSimilarKeyword(word) ?? word) : word;
}
