import { DAYS_PER_WEEK } from '@/shared/utils/dates';

import { isCalorieGuidanceSuitableOn } from './calorieGuidance';
import { calculateTrendChange, findLatestTrendPoint } from './weightTrend';

const RATE_PERIOD_DAYS = 28;
const FAST_LOSS_KG_PER_WEEK = 1.5;
/** Four weeks, less the 3 days by which the nearest weekly weigh-in can fall short of them. */
const FAST_LOSS_MIN_DAYS = 25;

/**
 * Every figure describes the trend, not the latest weigh-in. A loss is negative.
 *
 * @typedef {object} WeightSummary
 * @property {number} trendKg
 * @property {number} changeKg Since the start weight.
 * @property {number} changePercent
 * @property {number | null} weeklyRateKg Over about the last four weeks.
 * @property {number | null} goalDistanceKg 0 once the goal is reached, and null when none is shown.
 * @property {boolean} isLossFast
 * @property {boolean} shouldHighlightLoss
 */

function calculateGoalDistanceKg({ profile: { startWeightKg, goalWeightKg }, trendKg, isLossSuitable }) {
  if (goalWeightKg === null) return null;
  if (goalWeightKg > startWeightKg) return Math.max(0, goalWeightKg - trendKg);
  return isLossSuitable ? Math.max(0, trendKg - goalWeightKg) : null;
}

/** @returns {WeightSummary | null} Null without a weigh-in. */
export function summarizeWeight({ profile, weightEntries, today }) {
  const latestPoint = findLatestTrendPoint({ weightEntries, today });
  if (!latestPoint) return null;

  const { trendKg } = latestPoint;
  const changeKg = trendKg - profile.startWeightKg;
  const recentChange = calculateTrendChange({ weightEntries, today, periodDays: RATE_PERIOD_DAYS });
  const weeklyRateKg = recentChange && (recentChange.changeKg / recentChange.dayCount) * DAYS_PER_WEEK;
  const isLossFast = recentChange?.dayCount >= FAST_LOSS_MIN_DAYS && weeklyRateKg < -FAST_LOSS_KG_PER_WEEK;
  const isLossSuitable = isCalorieGuidanceSuitableOn({ profile, weightEntries }, today);
  return {
    trendKg,
    changeKg,
    changePercent: (changeKg / profile.startWeightKg) * 100,
    weeklyRateKg,
    goalDistanceKg: calculateGoalDistanceKg({ profile, trendKg, isLossSuitable }),
    isLossFast,
    shouldHighlightLoss: changeKg < 0 && isLossSuitable && !isLossFast,
  };
}
