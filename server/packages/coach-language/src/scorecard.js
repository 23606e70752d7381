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

function getNestedMap(map, key) {
  if (!map.has(key)) map.set(key, new Map());
  return map.get(key);
}

/** Returns the points of each row by its relation, subject and object. */
function indexPoints(pointTable) {
  const pointIndex = new Map();
  for (const row of pointTable.trim().split('\n')) {
    const [subject, relation, object, ...points] = row.split(' ');
    getNestedMap(getNestedMap(pointIndex, relation), subject).set(object, points.map(Number));
  }
  return pointIndex;
}

/**
 * Returns `scoreTerms(terms)`, which gives the likeliest label and the probability that any label applies.
 *
 * @param {Scorecard} scorecard
 */
export function createScorer({ labels, basePoints, pointTable }) {
  const pointIndex = indexPoints(pointTable);

  return function scoreTerms(terms) {
    // A set, so that a repeated feature counts once.
    const matchedPoints = new Set();
    visitFeatures(terms, (subject, relation, objects) => {
      const pointsByObject = pointIndex.get(relation)?.get(subject);
      if (!pointsByObject) return;
      for (const object of objects) {
        const points = pointsByObject.get(object);
        if (points) matchedPoints.add(points);
      }
    });

    const pointTotals = labels.map((_label, labelIndex) => {
      const featurePoints = [...matchedPoints].reduce((sum, points) => sum + points[labelIndex], 0);
      return basePoints[labelIndex] + featurePoints * getFeatureScale(terms.length);
    });
    return {
      label: labels[pointTotals.indexOf(Math.max(...pointTotals))],
      probability: convertToProbabilities(pointTotals).reduce((sum, probability) => sum + probability),
    };
  };
}
