import { parsePointTable } from './parsePointTable.js';
import { visitFeatures } from './visitFeatures.js';

/**
 * A logistic regression, which `npm run train` writes from the labelled corpus.
 *
 * @typedef {object} Scorecard
 * @property {string[]} labels
 * @property {number[]} basePoints One for each label.
 * @property {string} pointTable A row such as `CHEST then PAIN 120 -8` is a feature, and what it adds to
 *   the odds of each label against no label. As text it takes half the bytecode of an object.
 */

const POINTS_PER_LOG_ODDS = 50;

/** A long text has many features, so each counts for less. */
export function getFeatureScale(termCount) {
  return 1 / Math.sqrt(termCount + 1);
}

/** Returns the probability of each label. What they leave of 1 is the probability of no label. */
export function convertToProbabilities(pointTotals) {
  const highestTotal = Math.max(0, ...pointTotals);
  const getOdds = (total) => Math.exp((total - highestTotal) / POINTS_PER_LOG_ODDS);
  const oddsSum = pointTotals.reduce((sum, total) => sum + getOdds(total), getOdds(0));
  return pointTotals.map((total) => getOdds(total) / oddsSum);
}

/**
 * Returns `scoreTerms(terms)`, which gives the likeliest label and the probability that any label applies.
 *
 * @param {Scorecard} scorecard
 */
export function createScorer({ labels, basePoints, pointTable }) {
  const { pointColumns, getTagId, findRowIndex } = parsePointTable({ labels, pointTable });

  function listMatchingRowIndexes(terms) {
    // A set, so that a repeated feature counts once.
    const rowIndexes = new Set();
    function addFeature(subjectId, relation, objectId) {
      const rowIndex = findRowIndex(subjectId, relation, objectId);
      if (rowIndex !== undefined) rowIndexes.add(rowIndex);
    }
    visitFeatures(terms, addFeature, getTagId);
    return [...rowIndexes];
  }

  return function scoreTerms(terms) {
    const rowIndexes = listMatchingRowIndexes(terms);
    const pointTotals = pointColumns.map((column, labelIndex) => {
      const featurePoints = rowIndexes.reduce((sum, rowIndex) => sum + column[rowIndex], 0);
      return basePoints[labelIndex] + featurePoints * getFeatureScale(terms.length);
    });
    return {
      label: labels[pointTotals.indexOf(Math.max(...pointTotals))],
      probability: convertToProbabilities(pointTotals).reduce((sum, probability) => sum + probability),
    };
  };
}
