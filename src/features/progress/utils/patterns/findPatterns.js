import { averageBy, groupBy, sortBy } from '@/shared/utils/arrays';

import { isCalorieGuidanceSuitableOn } from '../calorieGuidance';
import { DOSE_COMPARISON, MOVEMENT_COMPARISON, WEEKEND_COMPARISON } from './comparisons';
import { isScheduleDailyOn, listPatternDays } from './patternDays';
import { compareSamples, isDifferenceClear, MIN_SAMPLE_SIZE } from './significance';

const CALORIE_METRICS = ['kcal', 'balanceKcal'];

/**
 * @typedef {object} Pattern
 * @property {string} metric
 * @property {import('./comparisons').Contrast} contrast
 * @property {number} focusMean The mean on the days of the contrast.
 * @property {number} otherMean
 * @property {number} weekCount The weeks with a value on the days of the contrast.
 * @property {{ label: string, value: number | null, isFocus: boolean }[]} bars
 *
 * @typedef {object} ComparisonStatus
 * @property {string} groupField Identifies the comparison.
 * @property {string} metric The one that is closest to having enough days.
 * @property {number} missingFocusDayCount The days still needed before its first contrast is tested.
 * @property {number} missingOtherDayCount
 */

/** Returns the comparisons that apply to the user. */
export function listComparisons(records, today) {
  const hasCalories = isCalorieGuidanceSuitableOn(records, today);
  const doseComparisons = isScheduleDailyOn(records.schedules, today) ? [] : [DOSE_COMPARISON];
  return [...doseComparisons, WEEKEND_COMPARISON, MOVEMENT_COMPARISON].map((comparison) => ({
    ...comparison,
    metrics: comparison.metrics.filter((metric) => hasCalories || !CALORIE_METRICS.includes(metric)),
  }));
}

/** Splits the days that have a value in two, for each metric and contrast of `comparison`. */
function listSplits(days, comparison) {
  const { groupField, metrics, contrasts } = comparison;
  return metrics.flatMap((metric) => {
    const measuredDays = days.filter((day) => day.values[metric] !== null && day[groupField] !== null);
    return contrasts.map((contrast) => {
      const focusDays = measuredDays.filter((day) => contrast.groups.includes(day[groupField]));
      const otherDays = measuredDays.filter((day) => !contrast.groups.includes(day[groupField]));
      return { comparison, contrast, metric, focusDays, otherDays };
    });
  });
}

const countMissingDays = (days) => Math.max(0, MIN_SAMPLE_SIZE - days.length);
const countAllMissingDays = (split) => countMissingDays(split.focusDays) + countMissingDays(split.otherDays);

function testSplit(split) {
  const listValues = (days) => days.map((day) => day.values[split.metric]);
  return { ...split, ...compareSamples(listValues(split.focusDays), listValues(split.otherDays)) };
}

function createPattern({ comparison, contrast, metric, focusDays, otherDays, focusMean, otherMean }) {
  const daysByGroup = groupBy([...focusDays, ...otherDays], (day) => day[comparison.groupField]);
  const bars = comparison.bars.map(({ group, label }) => ({
    label,
    value: averageBy(daysByGroup.get(group) ?? [], (day) => day.values[metric]),
    isFocus: contrast.groups.includes(group),
  }));
  const weekCount = new Set(focusDays.map((day) => day.weekIndex)).size;
  return { metric, contrast, focusMean, otherMean, weekCount, bars };
}

function createStatus(comparison, splits) {
  const firstContrastSplits = splits.filter((split) => split.contrast === comparison.contrasts[0]);
  const [{ metric, focusDays, otherDays }] = sortBy(firstContrastSplits, countAllMissingDays);
  return {
    groupField: comparison.groupField,
    metric,
    missingFocusDayCount: countMissingDays(focusDays),
    missingOtherDayCount: countMissingDays(otherDays),
  };
}

/**
 * A metric gets only its strongest pattern. With a dose on Fridays, one dip would otherwise appear both
 * as the day after the dose and as the weekend.
 *
 * @returns {{ patterns: Pattern[], statuses: ComparisonStatus[] }} `statuses` has the comparisons
 *   without a clear difference.
 */
export function findPatterns(records, today) {
  const days = listPatternDays(records, today);
  const comparisons = listComparisons(records, today);
  const splits = comparisons.flatMap((comparison) => listSplits(days, comparison));
  const clearResults = splits
    .filter((split) => countAllMissingDays(split) === 0)
    .map(testSplit)
    .filter(isDifferenceClear);

  const resultsByMetric = groupBy(clearResults, (result) => result.metric);
  return {
    patterns: [...resultsByMetric.values()].map((results) =>
      createPattern(sortBy(results, (result) => result.zScore).at(-1)),
    ),
    statuses: comparisons
      .filter((comparison) => !clearResults.some((result) => result.comparison === comparison))
      .map((comparison) => createStatus(comparison, splits)),
  };
}
