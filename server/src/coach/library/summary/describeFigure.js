import { formatCount, formatKcal, formatWater, formatWeight, roundToDecimals } from './formatUnits.js';
import { getTargetRatio, isTargetMet, isTargetWithheld } from './targets.js';
import { selectWeeklyFocus } from './weeklyFocus.js';

const DAYS_PER_WEEK = 7;
const STEADY_WEIGHT_TOLERANCE_KG = 0.1;
const FAST_LOSS_KG_PER_WEEK = 1.5;
const FAST_LOSS_PERIOD_DAYS = 28;

const PERIOD_LABELS = { 7: 'the last week', 28: 'the last four weeks' };

const listFormat = new Intl.ListFormat('en-GB');

function describeAverage(summary, { target, label, formatValue }) {
  if (getTargetRatio(summary, target) === null) {
    return null;
  }
  const comparison = isTargetMet(summary, target) ? ', which meets' : ' against';
  const average = formatValue(Math.round(summary.averages[target]));
  return `${label} has averaged ${average}${comparison} your target of ${formatValue(summary.targets[target])}.`;
}

function describeProtein(summary) {
  if (isTargetWithheld(summary, 'proteinG')) {
    return "You have no protein target here, so go by your clinician's advice on that.";
  }
  return describeAverage(summary, {
    target: 'proteinG',
    label: 'Protein',
    formatValue: (grams) => `${grams} g`,
  });
}

function describeWater(summary) {
  if (isTargetWithheld(summary, 'waterMl')) {
    return 'For fluids, any limit from your clinician comes first.';
  }
  const formatValue = (waterMl) => formatWater(waterMl, summary.units.water);
  return describeAverage(summary, { target: 'waterMl', label: 'Water', formatValue });
}

function describeMovement(summary) {
  const formatValue = (minutes) => formatCount(minutes, 'minute');
  return describeAverage(summary, { target: 'moveMin', label: 'Movement', formatValue });
}

function describeCalories(summary) {
  if (getTargetRatio(summary, 'kcal') === null) {
    return null;
  }
  const { averages, targets } = summary;
  return `Your logged meals average ${formatKcal(averages.kcal)} a day, and your target is ${formatKcal(targets.kcal)}.`;
}

function describeWeight(summary) {
  const { weightChangeKg, periodDays, units } = summary;
  if (weightChangeKg === null || isTargetWithheld(summary, 'kcal')) {
    return null;
  }
  if (Math.abs(weightChangeKg) < STEADY_WEIGHT_TOLERANCE_KG) {
    return `Your trend has held steady over ${PERIOD_LABELS[periodDays]}.`;
  }
  const change = `${weightChangeKg < 0 ? 'down' : 'up'} ${formatWeight(Math.abs(weightChangeKg), units.weight)}`;
  const lossKgPerWeek = (-weightChangeKg * DAYS_PER_WEEK) / periodDays;
  const isFastLoss = periodDays === FAST_LOSS_PERIOD_DAYS && lossKgPerWeek > FAST_LOSS_KG_PER_WEEK;
  const paceNote = isFastLoss ? ', a quick pace that is worth mentioning to your clinician' : '';
  return `Your trend is ${change} over ${PERIOD_LABELS[periodDays]}${paceNote}.`;
}

function describeStrength({ strengthSessionCount, periodDays }) {
  return strengthSessionCount === 0
    ? null
    : `You've done ${formatCount(strengthSessionCount, 'strength session')} in ${PERIOD_LABELS[periodDays]}.`;
}

function describeLogging({ loggedDayCount, periodDays }) {
  return loggedDayCount === 0 ? null : `You've logged on ${loggedDayCount} of the last ${periodDays} days.`;
}

function describeRating(label, rating) {
  return rating === null ? null : `Your check-ins put ${label} at ${roundToDecimals(rating, 1)} out of 5.`;
}

function describeSymptoms({ symptoms }) {
  const labels = symptoms.map((symptom) => symptom.replace('_', ' '));
  return labels.length === 0 ? null : `You've noted ${listFormat.format(labels)} in your check-ins.`;
}

const DESCRIBERS = {
  proteinG: describeProtein,
  waterMl: describeWater,
  moveMin: describeMovement,
  kcal: describeCalories,
  weight: describeWeight,
  strength: describeStrength,
  logging: describeLogging,
  mood: ({ averages }) => describeRating('mood', averages.mood),
  energy: ({ averages }) => describeRating('energy', averages.energy),
  symptoms: describeSymptoms,
  focus: (summary) => `Going by your logs, I'd choose ${selectWeeklyFocus(summary).text}.`,
};

/** @typedef {keyof typeof DESCRIBERS} Figure */

/** Returns one sentence about `figure` in the user's units, or null when `summary` has no value for it. */
export function describeFigure(figure, summary) {
  return summary ? DESCRIBERS[figure](summary) : null;
}
