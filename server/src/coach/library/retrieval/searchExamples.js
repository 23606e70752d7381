import MiniSearch from 'minisearch';

import { EXAMPLES_BY_TOPIC_ID } from './examples.js';
import { convertWordsToTerms, extractTerms, replaceSynonyms, splitWords } from './terms.js';
import { MATCHING_BY_TOPIC_ID, TOPIC_IDS } from '../matching/index.js';

const MAX_TOPICS_PER_TOKEN = 20;

const MAX_SHORT_MESSAGE_TERMS = 4;

// The weights put the scores on the scale of keyword rules. A pair is rare, and at a term's weight a chance
// one such as "twice a" would decide the topic.
const TERM_WEIGHT = 0.17;
const PAIR_WEIGHT = 0.07;
const SHORT_MESSAGE_WEIGHT = 0.25;

function listPairs(values) {
  return values.slice(1).map((value, index) => `${values[index]}_${value}`);
}

function isPair(token) {
  return token.includes('_');
}

function getTokenWeight(token) {
  if (token.startsWith('=')) return SHORT_MESSAGE_WEIGHT;
  return isPair(token) ? PAIR_WEIGHT : TERM_WEIGHT;
}

/**
 * Pairs of terms tell "not hungry" from "hungry", and pairs of words keep wording such as "how many". A short
 * message has few of either, so all its terms together are one more token.
 */
function listTokens(words, terms) {
  const tokens = new Set([...terms, ...listPairs(terms), ...listPairs(words)]);
  if (terms.length > 0 && terms.length <= MAX_SHORT_MESSAGE_TERMS)
    tokens.add(`=${terms.toSorted().join('+')}`);
  return [...tokens];
}

function listTopicTokens(topicId) {
  const exampleTokens = EXAMPLES_BY_TOPIC_ID.get(topicId).flatMap((example) => {
    const words = replaceSynonyms(splitWords(example));
    return listTokens(words, convertWordsToTerms(words));
  });
  return [...exampleTokens, ...new Set(MATCHING_BY_TOPIC_ID[topicId].keywords.flatMap(extractTerms))];
}

/** Omits the pairs that occur only once, which are most of the tokens. */
function selectSearchableTokens(tokens) {
  const seenTokens = new Set();
  const searchableTokens = new Set();
  for (const token of tokens) {
    if (!isPair(token) || seenTokens.has(token)) searchableTokens.add(token);
    seenTokens.add(token);
  }
  return searchableTokens;
}

/**
 * A BM25 score is a sum over the tokens of the query, so each token is searched once, at start-up. Adding up
 * those results is several times faster than searching for a whole message.
 */
function searchEachToken() {
  const tokenLists = TOPIC_IDS.map(listTopicTokens);
  const searchableTokens = selectSearchableTokens(tokenLists.flat());
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    searchOptions: {
      boostTerm: getTokenWeight,
      // d = 0 removes the constant that BM25+ adds for each match, however common the token.
      bm25: { k: 2, b: 0.5, d: 0 },
    },
  });
  for (const [id, tokens] of tokenLists.entries()) {
    index.add({ id, text: tokens.filter((token) => searchableTokens.has(token)).join(' ') });
  }

  const resultsByToken = new Map();
  for (const token of searchableTokens) {
    const results = index.search(token).slice(0, MAX_TOPICS_PER_TOKEN);
    resultsByToken.set(token, {
      topicIndexes: results.map(({ id }) => id),
      scores: results.map(({ score }) => score),
    });
  }
  return resultsByToken;
}

const resultsByToken = searchEachToken();

/** Returns the BM25 score of the message against the examples of each of TOPIC_IDS. */
export function searchExamples(words, terms) {
  const totalScores = new Float64Array(TOPIC_IDS.length);
  for (const token of listTokens(words, terms)) {
    const results = resultsByToken.get(token);
    results?.topicIndexes.forEach((topicIndex, index) => {
      totalScores[topicIndex] += results.scores[index];
    });
  }
  return totalScores;
}
