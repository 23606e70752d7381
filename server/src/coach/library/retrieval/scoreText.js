import MiniSearch from 'minisearch';

import { extractTerms, isSpecificTerm } from './terms.js';
import { TOPICS } from '../topics/index.js';

const FIELDS = ['examples', 'relatedWords', 'keywords', 'passages'];

/** A pair is rare, and at full weight a chance one such as "twice week" would decide the topic. */
const PAIR_WEIGHT = 0.35;

/** Returns the specific terms, and each pair of adjacent terms so that "not hungry" differs from "hungry". */
function listFeatures(terms) {
  const pairs = terms.slice(1).map((term, index) => `${terms[index]}_${term}`);
  return [...terms.filter(isSpecificTerm), ...pairs];
}

const documents = TOPICS.filter(({ examples }) => examples.length > 0).map((topic) => ({
  id: topic.id,
  examples: topic.exampleTermLists.flatMap(listFeatures).join(' '),
  relatedWords: extractTerms(topic.relatedWords).join(' '),
  keywords: [...topic.keywordTerms].join(' '),
  passages: [topic.title, ...topic.passages].flatMap(extractTerms).join(' '),
}));

const textIndex = new MiniSearch({
  fields: FIELDS,
  tokenize: (text) => text.split(' '),
  searchOptions: {
    boost: { keywords: 0.3, passages: 0.3 },
    boostTerm: (feature) => (feature.includes('_') ? PAIR_WEIGHT : 1),
    // d = 0 removes the constant that BM25+ adds for each match, however common the term.
    bm25: { k: 1.5, b: 0.4, d: 0 },
  },
});
textIndex.addAll(documents);

/** Most pairs in a message are not indexed, and a set rejects them faster than a search does. */
const indexedFeatures = new Set(
  documents.flatMap((document) => FIELDS.flatMap((field) => document[field].split(' '))),
);

/** Returns the BM25 score of each topic that shares a feature with `terms`. */
export function scoreText(terms) {
  const features = new Set(listFeatures(terms).filter((feature) => indexedFeatures.has(feature)));
  const results = textIndex.search([...features].join(' '));
  // MiniSearch multiplies by the matched feature count, which would favour topics that share common words.
  return new Map(results.map(({ id, score, queryTerms }) => [id, score / queryTerms.length]));
}
