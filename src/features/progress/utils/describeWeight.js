import { formatDate, formatNumber, formatRelativeDate, joinDetails } from '@/shared/utils/format';
import { formatMeasure, formatMeasureChange } from '@/shared/utils/measures';

/** Returns text such as "−5.4 kg · 6% since start". */
export function describeChangeSinceStart({ changeKg, changePercent }, unit) {
  return joinDetails([
    formatMeasureChange(changeKg, unit),
    `${formatNumber(Math.abs(changePercent), 1)}% since start`,
  ]);
}

/** Returns text such as "Mon, Jan 4 · 84.2 kg". */
export function describeWeighIn({ date, kg }, { unit, today }) {
  return joinDetails([formatRelativeDate(date, today), formatMeasure(kg, unit)]);
}

/** Returns the text equivalent of a WeightChartLayout. */
export function describeWeightChart({ points, marks }, unit) {
  const describeOnDate = (text, date) => `${text} on ${formatDate(date, 'shortWithYear')}`;
  const describePoint = ({ trendKg, date }) => describeOnDate(formatMeasure(trendKg, unit), date);
  const trendText =
    points.length > 1
      ? `from ${describePoint(points[0])} to ${describePoint(points.at(-1))}`
      : describePoint(points[0]);
  return [
    `Weight chart: ${trendText}`,
    ...marks.map(({ label, date }) => describeOnDate(`Changed to ${label}`, date)),
  ].join('. ');
}
