import { GOAL_OPTIONS, WATER_UNIT_OPTIONS, WEIGHT_UNIT_OPTIONS } from '@/features/profile/constants/options';
import { SYMPTOM_OPTIONS } from '@/features/wellbeing/constants/options';
import { formatNumber } from '@/shared/utils/format';
import { formatMeasureChange, formatWholeMeasure } from '@/shared/utils/measures';
import { findOption } from '@/shared/utils/options';

/** @typedef {{ label: string, value: string }} SummaryRow */

const FIGURES = {
  kcal: { label: 'Calories', formatFigure: (kcal) => `${formatNumber(kcal)} kcal` },
  proteinG: { label: 'Protein', formatFigure: (grams) => `${formatNumber(grams)} g` },
  waterMl: { label: 'Water', formatFigure: (ml, units) => formatWholeMeasure(ml, units.water) },
  moveMin: { label: 'Movement', formatFigure: (minutes) => `${formatNumber(minutes)} min` },
  mood: { label: 'Mood', formatFigure: formatRating },
  energy: { label: 'Energy', formatFigure: formatRating },
};

function formatRating(rating) {
  return `${formatNumber(rating, 1)} of 5`;
}

function listFigureRows(figures, { units, missingText }) {
  return Object.entries(figures).map(([name, figure]) => {
    const { label, formatFigure } = FIGURES[name];
    return { label, value: figure === null ? missingText : formatFigure(figure, units) };
  });
}

function listOverviewRows({
  periodDays,
  loggedDayCount,
  weightChangeKg,
  units,
  strengthSessionCount,
  symptoms,
}) {
  const weightChange =
    weightChangeKg === null ? 'Not known' : formatMeasureChange(weightChangeKg, units.weight);
  const symptomLabels = symptoms.map((name) => findOption(SYMPTOM_OPTIONS, name).label);
  return [
    { label: 'Days logged', value: `${loggedDayCount} of ${periodDays}` },
    { label: 'Weight change', value: weightChange },
    { label: 'Strength sessions', value: formatNumber(strengthSessionCount) },
    { label: 'Side effects', value: symptomLabels.join(', ') || 'None logged' },
  ];
}

function listSettingRows({ goal, units }) {
  return [
    { label: 'Goal', value: findOption(GOAL_OPTIONS, goal).label },
    { label: 'Weight unit', value: findOption(WEIGHT_UNIT_OPTIONS, units.weight).label },
    { label: 'Water unit', value: findOption(WATER_UNIT_OPTIONS, units.water).label },
  ];
}

/** @returns {{ title: string, rows: SummaryRow[] }[]} Every field of `summary`, for the user to approve. */
export function describeSummary(summary) {
  const { periodDays, averages, targets, units } = summary;
  return [
    { title: `Last ${periodDays} days`, rows: listOverviewRows(summary) },
    { title: 'Daily averages', rows: listFigureRows(averages, { units, missingText: 'None yet' }) },
    { title: 'Daily targets', rows: listFigureRows(targets, { units, missingText: 'No target' }) },
    { title: 'Your settings', rows: listSettingRows(summary) },
  ];
}

export function describeSharing({ isShared, isPaused, periodDays }) {
  if (isShared) return `Sharing your ${periodDays}-day summary`;
  return isPaused ? 'Summary paused until you review it' : 'Not sharing your summary';
}
