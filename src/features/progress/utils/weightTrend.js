import { sortBy, sumBy } from '@/shared/utils/arrays';
import { addDays, countDaysBetween } from '@/shared/utils/dates';
import { clampNumber } from '@/shared/utils/numbers';

import { filterByDateRange } from './dateRanges';
import { getDayNumber } from './dayNumbers';

const SMOOTHING_RADIUS_DAYS = 28;
/** The tricube kernel, indexed by distance in days. */
const KERNEL_WEIGHTS = Array.from(
  { length: SMOOTHING_RADIUS_DAYS },
  (_, distanceDays) => (1 - (distanceDays / SMOOTHING_RADIUS_DAYS) ** 3) ** 3,
);
/** A ridge penalty, in days squared. It stops two close weigh-ins from setting a steep slope. */
const SLOPE_PENALTY = 2;
/** Three months of daily weigh-ins fit without downsampling. */
const MAX_SAMPLE_INTERVAL_COUNT = 92;
/** How far the span of a trend change may differ from the period asked for, as a fraction of it. */
const PERIOD_TOLERANCE = 0.5;

/**
 * @typedef {{ date: string, kg: number, dayNumber: number }} WeighIn
 * @typedef {{ date: string, kg: number, trendKg: number }} TrendPoint
 */

function listNeighbours(weighIns, weighIn) {
  const index = weighIns.indexOf(weighIn);
  // A day has at most one weigh-in, so this slice holds every one within the radius.
  return weighIns
    .slice(Math.max(0, index - SMOOTHING_RADIUS_DAYS), index + SMOOTHING_RADIUS_DAYS)
    .map(({ dayNumber, kg }) => {
      const dayOffset = dayNumber - weighIn.dayNumber;
      return { kg, dayOffset, kernelWeight: KERNEL_WEIGHTS[Math.abs(dayOffset)] ?? 0 };
    })
    .filter((neighbour) => neighbour.kernelWeight > 0);
}

/**
 * Local linear regression with a tricube kernel over dates. Unlike a moving average, it does not lag
 * behind a steady loss, and a weigh-in from before a long gap has no effect on one after it.
 */
function calculateTrendKg(weighIns, weighIn) {
  const neighbours = listNeighbours(weighIns, weighIn);
  const sumWeighted = (getValue) =>
    sumBy(neighbours, (neighbour) => neighbour.kernelWeight * getValue(neighbour));
  const totalWeight = sumWeighted(() => 1);
  const meanOffset = sumWeighted(({ dayOffset }) => dayOffset) / totalWeight;
  const meanKg = sumWeighted(({ kg }) => kg) / totalWeight;
  const kgPerDay =
    sumWeighted(({ dayOffset, kg }) => (dayOffset - meanOffset) * (kg - meanKg)) /
    (sumWeighted(({ dayOffset }) => (dayOffset - meanOffset) ** 2) + SLOPE_PENALTY);

  // The fitted line overshoots where a loss levels off.
  const measuredKgs = neighbours.map(({ kg }) => kg);
  return clampNumber(meanKg - kgPerDay * meanOffset, {
    min: Math.min(...measuredKgs),
    max: Math.max(...measuredKgs),
  });
}

/** Keeps the first weigh-in of each equal interval of time. The last one starts an interval of its own. */
function downsampleWeighIns(weighIns) {
  if (weighIns.length <= MAX_SAMPLE_INTERVAL_COUNT) return weighIns;

  const firstDayNumber = weighIns[0].dayNumber;
  const spanDays = weighIns.at(-1).dayNumber - firstDayNumber;
  const intervalIndexes = weighIns.map(({ dayNumber }) =>
    Math.floor(((dayNumber - firstDayNumber) * MAX_SAMPLE_INTERVAL_COUNT) / spanDays),
  );
  return weighIns.filter((_, index) => intervalIndexes[index] !== intervalIndexes[index - 1]);
}

/** @returns {TrendPoint[]} The weigh-ins from `startDate` to `endDate` inclusive, downsampled for a chart. */
export function listTrendPoints({ weightEntries, startDate, endDate }) {
  const smoothingRange = {
    startDate: addDays(startDate, -SMOOTHING_RADIUS_DAYS),
    endDate: addDays(endDate, SMOOTHING_RADIUS_DAYS),
  };
  /** @type {WeighIn[]} */
  const weighIns = filterByDateRange(weightEntries, smoothingRange).map(({ date, kg }) => ({
    date,
    kg,
    dayNumber: getDayNumber(date),
  }));

  return downsampleWeighIns(filterByDateRange(weighIns, { startDate, endDate })).map((weighIn) => ({
    date: weighIn.date,
    kg: weighIn.kg,
    trendKg: calculateTrendKg(weighIns, weighIn),
  }));
}

function getTrendPointOn(weightEntries, date) {
  return listTrendPoints({ weightEntries, startDate: date, endDate: date })[0];
}

/** @returns {TrendPoint | null} */
export function findLatestTrendPoint({ weightEntries, today }) {
  const entry = weightEntries.findLast(({ date }) => date <= today);
  return entry ? getTrendPointOn(weightEntries, entry.date) : null;
}

/**
 * Compares the latest weigh-in with the one nearest to `periodDays` before it. Returns null when the
 * latest is older than the period, or when no earlier one is near enough.
 *
 * @returns {{ changeKg: number, dayCount: number } | null} A loss is negative.
 */
export function calculateTrendChange({ weightEntries, today, periodDays }) {
  const latestPoint = findLatestTrendPoint({ weightEntries, today });
  if (!latestPoint || countDaysBetween(latestPoint.date, today) > periodDays) return null;

  const periodStartDate = addDays(latestPoint.date, -periodDays);
  const toleranceDays = Math.floor(periodDays * PERIOD_TOLERANCE);
  const candidates = filterByDateRange(weightEntries, {
    startDate: addDays(periodStartDate, -toleranceDays),
    endDate: addDays(periodStartDate, toleranceDays),
  });
  const [baselineEntry] = sortBy(candidates, ({ date }) => Math.abs(countDaysBetween(date, periodStartDate)));
  if (!baselineEntry) return null;
  return {
    changeKg: latestPoint.trendKg - getTrendPointOn(weightEntries, baselineEntry.date).trendKg,
    dayCount: countDaysBetween(baselineEntry.date, latestPoint.date),
  };
}
