import { SEVERITY_OPTIONS } from '@/features/wellbeing/constants/options';
import { getSymptomLabel } from '@/features/wellbeing/utils/checkins';
import { groupBy, sortBy } from '@/shared/utils/arrays';

const SEVERITIES = SEVERITY_OPTIONS.map((option) => option.value);

/**
 * @typedef {object} SideEffect
 * @property {string} label
 * @property {number} dayCount
 * @property {{ mild: number, moderate: number, severe: number }} dayCountBySeverity A day counts once,
 *   at its highest severity.
 * @property {string} lastDate
 */

function findHighestSeverity(symptoms) {
  return SEVERITIES.findLast((severity) => symptoms.some((symptom) => symptom.severity === severity));
}

function createSideEffect(label, symptoms) {
  const dailySeverities = [...groupBy(symptoms, (symptom) => symptom.date).values()].map(findHighestSeverity);
  const countDays = (severity) =>
    dailySeverities.filter((dailySeverity) => dailySeverity === severity).length;
  return {
    label,
    dayCount: dailySeverities.length,
    dayCountBySeverity: Object.fromEntries(SEVERITIES.map((severity) => [severity, countDays(severity)])),
    lastDate: symptoms.at(-1).date,
  };
}

/** @returns {SideEffect[]} Those that were ever severe come first, and then the most frequent. */
export function summarizeSideEffects(days) {
  const symptoms = days.flatMap((day) =>
    (day.symptoms ?? []).map((symptom) => ({ ...symptom, date: day.date })),
  );
  const symptomsByLabel = groupBy(symptoms, (symptom) => getSymptomLabel(symptom.name));
  const sideEffects = sortBy(
    [...symptomsByLabel].map(([label, labelSymptoms]) => createSideEffect(label, labelSymptoms)),
    (sideEffect) => -sideEffect.dayCount,
  );
  return [
    ...sideEffects.filter((sideEffect) => sideEffect.dayCountBySeverity.severe > 0),
    ...sideEffects.filter((sideEffect) => sideEffect.dayCountBySeverity.severe === 0),
  ];
}
