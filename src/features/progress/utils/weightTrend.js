import { sortBy, sumBy } from '@/shared/utils/arrays';
import { clampNumber } from '@/shared/utils/numbers';

import { getDayNumber } from './dayNumbers';

const SMOOTHING_RADIUS_DAYS = 28;
/** A ridge penalty, in days squared. It stops two close weigh-ins from setting a steep slope. */
const SLOPE_PENALTY = 2;
/** Three months of daily weigh-ins fit without downsampling. */
const MAX_SAMPLE_INTERVAL_COUNT = 92;
/** How far the span of a trend change may differ from the period asked for, as a fraction of it. */
const PERIOD_TOLERANCE = 0.5;

/** @typedef {{ date: string, kg: number, trendKg: number }} TrendPoint */

function listNeighbours(weightEntries, index) {
  const dayNumber = getDayNumber(weightEntries[index].date);
  // A day has at most one entry, so this slice holds every entry within the radius.
  return weightEntries
    .slice(Math.max(0, index - SMOOTHING_RADIUS_DAYS), index + SMOOTHING_RADIUS_DAYS)
    .map(({ date, kg }) => {
      const dayOffset = getDayNumber(date) - dayNumber;
      return { kg, dayOffset, kernelWeight: (1 - Math.abs(dayOffset / SMOOTHING_RADIUS_DAYS) ** 3) ** 3 };
    })
    .filter((neighbour) => neighbour.kernelWeight > 0);
}

/**
 * Local linear regression with a tricube kernel over dates. Unlike a moving average, it does not lag
 * behind a steady loss, and a weigh-in from before a long gap has no effect on one after it.
 */
function calculateTrendKg(weightEntries, index) {
  const neighbours = listNeighbours(weightEntries, index);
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

function createTrendPoint(weightEntries, entry) {
  return {
    date: entry.date,
    kg: entry.kg,
    trendKg: calculateTrendKg(weightEntries, weightEntries.lastIndexOf(entry)),
  };
}

/** Keeps the first entry of each equal interval of time. The last entry starts an interval of its own. */
function downsampleEntries(entries) {
  if (entries.length <= MAX_SAMPLE_INTERVAL_COUNT) return entries;

  const dayNumbers = entries.map((entry) => getDayNumber(entry.date));
  const spanDays = dayNumbers.at(-1) - dayNumbers[0];
  const intervalIndexes = dayNumbers.map((dayNumber) =>
    Math.floor(((dayNumber - dayNumbers[0]) * MAX_SAMPLE_INTERVAL_COUNT) / spanDays),
  );
  return entries.filter((_, index) => intervalIndexes[index] !== intervalIndexes[index - 1]);
}

/** @returns {TrendPoint[]} The weigh-ins from `startDate` to `endDate` inclusive, downsampled for a chart. */
export function listTrendPoints({ weightEntries, startDate, endDate }) {
  const entriesInRange = weightEntries.filter((entry) => entry.date >= startDate && entry.date <= endDate);
  return downsampleEntries(entriesInRange).map((entry) => createTrendPoint(weightEntries, entry));
}

/** @returns {TrendPoint | null} */
export function findLatestTrendPoint({ weightEntries, today }) {
  const entry = weightEntries.findLast(({ date }) => date <= today);
  return entry ? createTrendPoint(weightEntries, entry) : null;
}

/**
 * Compares the latest weigh-in with the one nearest to `periodDays` before it. Returns null when the
 * latest is older than the period, or when no earlier one is near enough.
 *
 * @returns {{ changeKg: number, dayCount: number } | null} A loss is negative.
 */
export function calculateTrendChange({ weightEntries, today, periodDays }) {
  const latestPoint = findLatestTrendPoint({ weightEntries, today });
  if (!latestPoint) return null;
  const latestDayNumber = getDayNumber(latestPoint.date);
  if (getDayNumber(today) - latestDayNumber > periodDays) return null;

  const countDaysSince = (entry) => latestDayNumber - getDayNumber(entry.date);
  const getErrorDays = (entry) => Math.abs(countDaysSince(entry) - periodDays);
  const candidates = weightEntries.filter((entry) => getErrorDays(entry) <= periodDays * PERIOD_TOLERANCE);
  const [baselineEntry] = sortBy(candidates, getErrorDays);
  if (!baselineEntry) return null;
  return {
    changeKg: latestPoint.trendKg - createTrendPoint(weightEntries, baselineEntry).trendKg,
    dayCount: countDaysSince(baselineEntry),
  };
}
