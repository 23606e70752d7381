import { getTargetsOn } from '@/features/profile/utils/datedTargets';
import { averageDailyTotals, listDailyTotals } from '@/features/progress/utils/dailyTotals';
import { getRangeEndingOn } from '@/features/progress/utils/dateRanges';
import { calculateTrendChange } from '@/features/progress/utils/weightTrend';
import { SYMPTOM_OPTIONS } from '@/features/wellbeing/constants/options';
import { sumBy } from '@/shared/utils/arrays';
import { convertFromStored, convertToStored, UNITS } from '@/shared/utils/measures';
import { roundToDigits } from '@/shared/utils/numbers';

import { SUMMARY_PERIOD_DAYS } from '../constants/limits';

function roundFigure(figure, fractionDigits = 0) {
  return figure === null ? null : roundToDigits(figure, fractionDigits);
}

/** Rounds in `unit`, so that Progress, the approval screen and the reply all state the same figure. */
function roundWeightChange(changeKg, unit) {
  return convertToStored(roundToDigits(convertFromStored(changeKg, unit), UNITS[unit].fractionDigits), unit);
}

function listSymptomNames(days) {
  const loggedNames = days.flatMap((day) => day.symptoms ?? []).map((symptom) => symptom.name);
  return SYMPTOM_OPTIONS.map((option) => option.value).filter((name) => loggedNames.includes(name));
}

/**
 * Each of `withheldTargets` is null even if the user entered a clinician's figure. That figure can be a
 * maximum, and the coach would urge the user to reach it.
 *
 * @returns {import('@/api/createApi').Schemas['CoachSummary']} The `periodDays` that end on `today`.
 */
export function buildSummary({ records, today, periodDays, withheldTargets }) {
  const { profile, weightEntries } = records;
  const days = listDailyTotals(records, getRangeEndingOn(today, periodDays));
  const averages = averageDailyTotals(days, today);
  const trendChange = calculateTrendChange({ weightEntries, today, periodDays });
  const targets = getTargetsOn(profile.targets, today);
  const getTarget = (name) => (withheldTargets.includes(name) ? null : roundFigure(targets[name]));

  return {
    periodDays,
    loggedDayCount: days.filter((day) => day.isLogged).length,
    goal: profile.goal,
    units: { weight: profile.weightUnit, water: profile.waterUnit },
    targets: {
      kcal: getTarget('kcal'),
      proteinG: getTarget('proteinG'),
      waterMl: getTarget('waterMl'),
      moveMin: getTarget('moveMin'),
    },
    averages: {
      kcal: roundFigure(averages.kcal),
      proteinG: roundFigure(averages.proteinG),
      waterMl: roundFigure(averages.waterMl),
      moveMin: roundFigure(averages.moveMin),
      mood: roundFigure(averages.mood, 1),
      energy: roundFigure(averages.energy, 1),
    },
    weightChangeKg: trendChange && roundWeightChange(trendChange.changeKg, profile.weightUnit),
    strengthSessionCount: sumBy(days, (day) => day.strengthSessionCount),
    symptoms: listSymptomNames(days),
  };
}

/**
 * Returns the period that `approval` allows, or null when nothing may be shared. A target that was
 * withheld after the approval would reveal something new, so it pauses sharing.
 */
export function getSharedPeriodDays({ approval, withheldTargets, isPro }) {
  if (!approval || withheldTargets.some((target) => !approval.withheldTargets.includes(target))) return null;
  return isPro ? approval.periodDays : SUMMARY_PERIOD_DAYS.free;
}
