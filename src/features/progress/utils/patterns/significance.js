import { averageBy, sumBy } from '@/shared/utils/arrays';

/** Each side of a contrast needs this many days with a value. */
export const MIN_SAMPLE_SIZE = 5;

/**
 * About 50 contrasts are tested at once, so each needs far more evidence than a single test would. A
 * contrast by dose day needs the most, unless it matches the known effect of the medication. Together
 * these keep the chance of any card in a history of pure noise under 5%.
 */
const MIN_Z_SCORE = { expectedAfterDose: 3, unexpectedAfterDose: 3.7, other: 3.2 };

/** A difference must exceed these to matter in daily life, however certain it is. */
const MIN_DIFFERENCE_BY_METRIC = {
  proteinG: 8,
  kcal: 120,
  waterMl: 200,
  moveMin: 10,
  balanceKcal: 250,
  mood: 0.4,
  energy: 0.4,
  symptoms: 0.4,
};

const calculateMean = (values) => averageBy(values, (value) => value);

/** The z-score is the normal approximation of a permutation test on the difference of the means. */
export function compareSamples(focusValues, otherValues) {
  const allValues = [...focusValues, ...otherValues];
  const overallMean = calculateMean(allValues);
  const variance = sumBy(allValues, (value) => (value - overallMean) ** 2) / (allValues.length - 1);
  const standardError = Math.sqrt(variance * (1 / focusValues.length + 1 / otherValues.length));
  const focusMean = calculateMean(focusValues);
  const otherMean = calculateMean(otherValues);
  return {
    focusMean,
    otherMean,
    zScore: standardError > 0 ? Math.abs(focusMean - otherMean) / standardError : 0,
  };
}

function getMinZScore({ comparison, contrast, metric, focusMean, otherMean }) {
  if (comparison.groupField !== 'daysSinceDose') return MIN_Z_SCORE.other;
  const isExpectedDirection = metric === 'symptoms' ? focusMean > otherMean : focusMean < otherMean;
  return contrast.isSoonAfterDose && isExpectedDirection
    ? MIN_Z_SCORE.expectedAfterDose
    : MIN_Z_SCORE.unexpectedAfterDose;
}

export function isDifferenceClear(result) {
  const { metric, focusMean, otherMean, zScore } = result;
  return Math.abs(focusMean - otherMean) > MIN_DIFFERENCE_BY_METRIC[metric] && zScore >= getMinZScore(result);
}
