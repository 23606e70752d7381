import {
  formatCount,
  formatDate,
  formatList,
  formatNumber,
  joinDetails,
  MISSING_FIGURE,
} from '@/shared/utils/format';
import { formatMeasureChange, formatWholeMeasure } from '@/shared/utils/measures';

const MAX_NAMED_SIDE_EFFECT_COUNT = 3;

export function formatReportDate(date) {
  return formatDate(date, 'shortWithYear');
}

/** Returns text such as "Mounjaro · 5 mg · 1 change". */
export function describeMedication({ activeSchedule, medicationPeriods, medicationChanges }) {
  if (medicationPeriods.length === 0 && !activeSchedule) return 'Paused';
  const { name, strength } = medicationPeriods.at(-1) ?? {
    name: activeSchedule.name,
    strength: activeSchedule.doseStrength,
  };
  return joinDetails([
    name ?? 'No name recorded',
    strength ?? 'no strength recorded',
    medicationChanges.length > 0 && formatCount(medicationChanges.length, 'change'),
  ]);
}

export function describeSideEffects({ sideEffects }) {
  if (sideEffects.length === 0) return 'None logged';
  const labels = sideEffects.slice(0, MAX_NAMED_SIDE_EFFECT_COUNT).map((sideEffect) => sideEffect.label);
  const otherCount = sideEffects.length - labels.length;
  return formatList(otherCount > 0 ? [...labels, `${otherCount} more`] : labels);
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
