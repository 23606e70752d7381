import { formatKcal, formatWater, formatWeight } from '../library/summary/formatUnits.js';

function describeFigures({ kcal, proteinG, waterMl, moveMin }, units) {
  return {
    calories: kcal === null ? null : formatKcal(kcal),
    protein: proteinG === null ? null : `${Math.round(proteinG)} g`,
    water: waterMl === null ? null : formatWater(waterMl, units.water),
    movement: moveMin === null ? null : `${Math.round(moveMin)} minutes`,
  };
}

function describeWeightChange({ weightChangeKg, units }) {
  if (weightChangeKg === null) return null;
  if (weightChangeKg === 0) return 'none';
  return `${weightChangeKg > 0 ? 'up' : 'down'} ${formatWeight(Math.abs(weightChangeKg), units.weight)}`;
}

/** Converts the request's `summary` to the user's own units, so that the model has no arithmetic to do. */
export function describeSummary(summary) {
  return {
    periodDays: summary.periodDays,
    loggedDayCount: summary.loggedDayCount,
    goal: summary.goal,
    dailyTargets: describeFigures(summary.targets, summary.units),
    dailyAverages: describeFigures(summary.averages, summary.units),
    moodOutOfFive: summary.averages.mood,
    energyOutOfFive: summary.averages.energy,
    weightChange: describeWeightChange(summary),
    strengthSessionCount: summary.strengthSessionCount,
    symptoms: summary.symptoms,
  };
}
