import { listDateTicks, listWeightTicks } from './chartAxes';
import { filterByDateRange } from './dateRanges';
import { getDayNumber } from './dayNumbers';

/** Leaves room for the markers of the first and last points. */
const HORIZONTAL_INSET = 8;
const MIN_MARK_LABEL_WIDTH = 48;

/**
 * Coordinates start at the top left of the plot.
 *
 * @typedef {object} WeightChartLayout
 * @property {number} width
 * @property {number} height
 * @property {(import('./weightTrend').TrendPoint & { x: number, y: number, trendY: number })[]} points
 * @property {{ label: string, y: number }[]} weightTicks
 * @property {{ label: string, x: number }[]} dateTicks
 * @property {{ date: string, label: string, x: number, labelBox: LabelBox | null }[]} marks
 *
 * @typedef {{ left: number, width: number, align: 'left' | 'right' }} LabelBox
 */

/**
 * A label follows its mark, or precedes it at the right edge. One without room is dropped, and the
 * latest marks have priority.
 */
function addLabelBoxes(marks, plotWidth) {
  const labelledMarks = [];
  let rightLimit = plotWidth;
  for (const mark of marks.toReversed()) {
    let labelBox = null;
    if (rightLimit - mark.x >= MIN_MARK_LABEL_WIDTH) {
      labelBox = { left: mark.x, width: rightLimit - mark.x, align: 'left' };
    } else if (labelledMarks.length === 0) {
      labelBox = { left: mark.x - MIN_MARK_LABEL_WIDTH, width: MIN_MARK_LABEL_WIDTH, align: 'right' };
    }
    rightLimit = labelBox?.left ?? rightLimit;
    labelledMarks.unshift({ ...mark, labelBox });
  }
  return labelledMarks;
}

/**
 * Lays out the dates from the first of `points`, which must not be empty, to `endDate`. The screen and
 * the report draw the same layout.
 *
 * @returns {WeightChartLayout}
 */
export function layOutWeightChart({ points, medicationChanges, endDate, unit, width, height }) {
  const startDate = points[0].date;
  const spanDays = getDayNumber(endDate) - getDayNumber(startDate);
  const weightTicks = listWeightTicks(
    points.flatMap(({ kg, trendKg }) => [kg, trendKg]),
    unit,
  );
  const minKg = weightTicks[0].kg;
  const maxKg = weightTicks.at(-1).kg;

  const getY = (kg) => ((maxKg - kg) / (maxKg - minKg)) * height;
  function getX(date) {
    const fraction = spanDays === 0 ? 0.5 : (getDayNumber(date) - getDayNumber(startDate)) / spanDays;
    return HORIZONTAL_INSET + fraction * (width - 2 * HORIZONTAL_INSET);
  }

  const marks = filterByDateRange(medicationChanges, { startDate, endDate }).map((change) => ({
    ...change,
    x: getX(change.date),
  }));
  return {
    width,
    height,
    points: points.map((point) => ({
      ...point,
      x: getX(point.date),
      y: getY(point.kg),
      trendY: getY(point.trendKg),
    })),
    weightTicks: weightTicks.map(({ kg, label }) => ({ label, y: getY(kg) })),
    dateTicks: listDateTicks(startDate, endDate).map(({ date, label }) => ({ label, x: getX(date) })),
    marks: addLabelBoxes(marks, width),
  };
}
