import MiniSearch from 'minisearch';

import { EXAMPLES_BY_TOPIC_ID } from './examples.js';
import { extractTerms } from './terms.js';
import { MATCHING_BY_TOPIC_ID, TOPIC_IDS } from '../matching/index.js';

const MAX_TOPICS_PER_TERM = 20;

/** Puts BM25 scores on the scale of keyword rules. */
const TERM_WEIGHT = 0.17;

function listTopicTerms(topicId) {
  const exampleTerms = EXAMPLES_BY_TOPIC_ID.get(topicId).flatMap(({ terms }) => terms);
  return [...exampleTerms, ...new Set(MATCHING_BY_TOPIC_ID[topicId].keywords.flatMap(extractTerms))];
}

/**
 * A BM25 score is a sum over the terms of the query, so each term is searched once, at start-up. Adding up
 * those results is several times faster than searching for a whole message.
 */
function searchEachTerm() {
  const termLists = TOPIC_IDS.map(listTopicTerms);
  // d = 0 removes the constant that BM25+ adds for each match, however common the term.
  const index = new MiniSearch({ fields: ['text'], searchOptions: { bm25: { k: 2, b: 0.5, d: 0 } } });
  index.addAll(termLists.map((terms, topicIndex) => ({ id: topicIndex, text: terms.join(' ') })));

  const resultsByTerm = new Map();
  for (const term of new Set(termLists.flat())) {
    const results = index.search(term).slice(0, MAX_TOPICS_PER_TERM);
    resultsByTerm.set(term, {
      topicIndexes: results.map(({ id }) => id),
      termScores: results.map(({ score }) => score * TERM_WEIGHT),
    });
  }
  return resultsByTerm;
}

const resultsByTerm = searchEachTerm();

/** Adds the full-text score of `terms` to `scores`, which has one entry for each of TOPIC_IDS. */
export function addTermScores(scores, terms) {
  for (const term of new Set(terms)) {
    if (!resultsByTerm.has(term)) continue;

    const { topicIndexes, termScores } = resultsByTerm.get(term);
    for (let index = 0; index < topicIndexes.length; index += 1) {
      scores[topicIndexes[index]] += termScores[index];
    }
  }
}
