import { visitFeatures } from '@evenpace/coach-language';

import { fitPoints } from './fitPoints.mjs';

const MIN_EXAMPLE_COUNT = 3;

function listFeatures(terms) {
  const features = new Set();
  visitFeatures(terms, (subject, relation, object) => features.add(`${subject} ${relation} ${object}`));
  return features;
}

function countExamplesByFeature(examples) {
  const countByFeature = new Map();
  for (const { terms } of examples) {
    for (const feature of listFeatures(terms)) {
      countByFeature.set(feature, (countByFeature.get(feature) ?? 0) + 1);
    }
  }
  return countByFeature;
}

function fitFeatures(examples, features) {
  const indexByFeature = new Map(features.map((feature, index) => [feature, index]));
  const indexedExamples = examples.map(({ terms, label }) => {
    const indexes = [...listFeatures(terms)].map((feature) => indexByFeature.get(feature));
    const featureIndexes = indexes.filter((index) => index !== undefined);
    return { label, featureIndexes, termCount: terms.length };
  });
  const labels = [...new Set(examples.map(({ label }) => label))].filter(Boolean).sort();
  return fitPoints({ examples: indexedExamples, labels, indexCount: features.length });
}

/** Fits every recurring feature, and returns those with the most points for or against a label. */
function selectFeatures(examples, maxFeatureCount) {
  const countByFeature = countExamplesByFeature(examples);
  const features = [...countByFeature.keys()].filter(
    (feature) => countByFeature.get(feature) >= MIN_EXAMPLE_COUNT,
  );
  const models = fitFeatures(examples, features);
  return features
    .map((feature, index) => ({
      feature,
      magnitude: Math.max(...models.map(({ points }) => Math.abs(points[index]))),
    }))
    .sort((first, second) => second.magnitude - first.magnitude)
    .slice(0, maxFeatureCount)
    .map(({ feature }) => feature);
}

/** `examples` have `terms` and a `label`, which is null for a text that needs no special reply. */
export function buildScorecard(examples, maxFeatureCount) {
  const features = selectFeatures(examples, maxFeatureCount).sort();
  const models = fitFeatures(examples, features);
  return {
    labels: models.map(({ label }) => label),
    basePoints: models.map(({ basePoints }) => Math.round(basePoints)),
    pointTable: features
      .map((feature, index) => [feature, ...models.map(({ points }) => Math.round(points[index]))].join(' '))
      .join('\n'),
  };
}
