export { findTerms } from './findTerms.js';
export { hasPair, hasSequence, hasTerm, isIn, splitSentences } from './queryTerms.js';
export { convertToProbabilities, createScorer, getFeatureScale } from './scorecard.js';
export { splitWords } from './splitWords.js';
export { visitFeatures } from './visitFeatures.js';
export * from './vocabulary/index.js';
