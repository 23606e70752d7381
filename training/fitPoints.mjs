import { convertToProbabilities, getFeatureScale } from '@evenpace/coach-language';
import { randomLcg } from 'd3-random';

const SEED = 1;
const EPOCH_COUNT = 20;
const FEATURE_LEARNING_RATE = 20;
const BASE_LEARNING_RATE = 1;
const INITIAL_SQUARED_GRADIENT = 0.05;

/** Dropout: a step sees only some of the features, so that no label comes to depend on one of them. */
const FEATURE_RETENTION_RATE = 0.5;

/**
 * Fits a multinomial logistic regression by stochastic gradient descent with AdaGrad step sizes.
 *
 * @param {object} problem
 * @param {{ featureIndexes: number[], termCount: number, label: string | null }[]} problem.examples
 * @param {string[]} problem.labels
 * @param {number} problem.indexCount
 * @returns {{ label: string, basePoints: number, points: Float64Array }[]}
 */
export function fitPoints({ examples, labels, indexCount }) {
  const getRandom = randomLcg(SEED);
  const models = labels.map((label) => ({
    label,
    basePoints: 0,
    points: new Float64Array(indexCount),
    squaredGradients: new Float64Array(indexCount).fill(INITIAL_SQUARED_GRADIENT),
  }));

  function runStep({ label, featureIndexes, termCount }, decay) {
    const indexes = featureIndexes.filter(() => getRandom() < FEATURE_RETENTION_RATE);
    const scale = getFeatureScale(termCount);
    const pointTotals = models.map(({ basePoints, points }) => {
      const retainedPoints = indexes.reduce((sum, index) => sum + points[index], 0);
      return basePoints + (retainedPoints / FEATURE_RETENTION_RATE) * scale;
    });
    const probabilities = convertToProbabilities(pointTotals);

    models.forEach((model, labelIndex) => {
      const error = Number(model.label === label) - probabilities[labelIndex];
      const gradient = error * scale;
      model.basePoints += BASE_LEARNING_RATE * decay * error;
      for (const index of indexes) {
        model.squaredGradients[index] += gradient ** 2;
        const stepSize = (FEATURE_LEARNING_RATE * decay) / Math.sqrt(model.squaredGradients[index]);
        model.points[index] += stepSize * gradient;
      }
    });
  }

  const stepCount = EPOCH_COUNT * examples.length;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    runStep(examples[Math.floor(getRandom() * examples.length)], 1 - stepIndex / stepCount);
  }
  return models;
}
