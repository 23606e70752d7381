import { formatCount, formatDate, formatNumber, joinDetails, MISSING_FIGURE } from '@/shared/utils/format';
import { formatMeasureChange, formatWholeMeasure } from '@/shared/utils/measures';

export function formatReportDate(date) {
  return formatDate(date, 'shortWithYear');
}

/** Returns text such as "11 taken · 1 skipped · 0 missed". */
export function describeDoseCounts({ doseDates }) {
  return joinDetails(
    Object.entries(doseDates).map(([status, dates]) => `${formatNumber(dates.length)} ${status}`),
  );
}

function describeIntake({ average, dayCount }, formatAverage) {
  if (average === null) return { value: MISSING_FIGURE, detail: 'No full day logged' };
  return { value: formatAverage(average), detail: `Average of ${formatCount(dayCount, 'logged day')}` };
}

function describeWeightChange({ weightChangeKg, profile }) {
  if (weightChangeKg === null) return { value: MISSING_FIGURE, detail: 'Needs two weigh-ins' };
  return { value: formatMeasureChange(weightChangeKg, profile.weightUnit), detail: 'First to last weigh-in' };
}

/** @returns {{ label: string, value: string, detail: string }[]} The figures that head the report. */
export function listKeyFigures(report) {
  const { proteinG, waterMl, strengthSessionCount, profile } = report;
  return [
    { label: 'Weight change', ...describeWeightChange(report) },
    { label: 'Protein a day', ...describeIntake(proteinG, (grams) => `${formatNumber(grams)} g`) },
    { label: 'Water a day', ...describeIntake(waterMl, (ml) => formatWholeMeasure(ml, profile.waterUnit)) },
    { label: 'Strength sessions', value: formatNumber(strengthSessionCount), detail: 'In this period' },
  ];
}
