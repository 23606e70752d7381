import MiniSearch from 'minisearch';

import { correctSpelling } from './correctSpelling.js';
import { convertWordsToTerms, createPhraseKey, extractTerms, splitWords } from './terms.js';
import { OUT_OF_SCOPE_KEYWORDS } from './vocabulary.js';
import { getTopic, TOPICS } from '../topics/index.js';

const OUT_OF_SCOPE_ID = 'out_of_scope';
const CLAUSE_SEPARATOR = /[,;:!?\n]|\.(?!\d)|\bbut\b/i;
const KEYWORD_BOOST = 4;
const MIN_KNOWN_TERM_RATIO = 0.6;

/** Offsets of the terms that may form a keyword. Longer and closer phrases are stronger evidence. */
const PHRASE_PATTERNS = [
  { offsets: [0], boost: 1 },
  { offsets: [0, 1], boost: 1.4 },
  { offsets: [0, 2], boost: 1.1 },
  { offsets: [0, 3], boost: 0.6 },
  { offsets: [0, 1, 2], boost: 1.8 },
];

function listKeywordKeys(keywords) {
  return keywords.split(',').map((keyword) => createPhraseKey(extractTerms(keyword)));
}

const documents = [
  ...TOPICS,
  { id: OUT_OF_SCOPE_ID, keywords: OUT_OF_SCOPE_KEYWORDS, relatedWords: '', searchBoost: 1.5 },
];

const topicIndex = new MiniSearch({
  fields: ['keywords', 'relatedWords'],
  storeFields: ['searchBoost'],
  tokenize: (text, field) => [...new Set(field === 'keywords' ? listKeywordKeys(text) : extractTerms(text))],
  searchOptions: {
    tokenize: (query) => query.split(' '),
    boost: { keywords: KEYWORD_BOOST },
    boostDocument: (_id, _term, { searchBoost }) => searchBoost,
    // b = 0 disables length normalization: a topic with many keywords is no less relevant.
    bm25: { k: 1.2, b: 0, d: 0 },
  },
});
topicIndex.addAll(documents);

const indexedKeys = new Set(
  documents.flatMap(({ keywords, relatedWords }) => [
    ...listKeywordKeys(keywords),
    ...extractTerms(relatedWords),
  ]),
);

const libraryTerms = new Set(
  TOPICS.flatMap(({ keywords, relatedWords, passages }) =>
    [keywords, relatedWords, ...passages].flatMap(extractTerms),
  ),
);

/** Returns the boost of each indexed word or phrase that occurs within one of `clauses`. */
function collectQueryKeys(clauses) {
  const boostByKey = new Map();
  for (const terms of clauses) {
    for (const { offsets, boost } of PHRASE_PATTERNS) {
      for (let start = 0; start + offsets.at(-1) < terms.length; start += 1) {
        const key = createPhraseKey(offsets.map((offset) => terms[start + offset]));
        if (indexedKeys.has(key) && !boostByKey.has(key)) {
          boostByKey.set(key, boost);
        }
      }
    }
  }
  return boostByKey;
}

function findBestResult(boostByKey) {
  const results = topicIndex.search([...boostByKey.keys()].join(' '), {
    boostTerm: (key) => boostByKey.get(key),
    filter: ({ match }) => Object.values(match).some((fields) => fields.includes('keywords')),
  });
  // MiniSearch multiplies a score by the matched term count, which lets related words outrank a keyword.
  const getSummedScore = ({ score, queryTerms }) => score / queryTerms.length;
  return results.sort((first, second) => getSummedScore(second) - getSummedScore(first))[0];
}

/**
 * Finds the topic of `text`. One keyword among words that the library never uses may be a coincidence,
 * so that match is returned as `possibleTopic` instead of `topic`.
 */
export function searchTopics(text) {
  const clauses = text
    .split(CLAUSE_SEPARATOR)
    .map((clause) => convertWordsToTerms(splitWords(clause).map(correctSpelling)));
  const terms = clauses.flat();
  const result = findBestResult(collectQueryKeys(clauses));
  if (!result || result.id === OUT_OF_SCOPE_ID) {
    return { terms, topic: null, possibleTopic: null };
  }
  const knownTermRatio = terms.filter((term) => libraryTerms.has(term)).length / terms.length;
  const isConfident = result.queryTerms.length > 1 || knownTermRatio >= MIN_KNOWN_TERM_RATIO;
  const topic = getTopic(result.id);
  return isConfident ? { terms, topic, possibleTopic: null } : { terms, topic: null, possibleTopic: topic };
}
