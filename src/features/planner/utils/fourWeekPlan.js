import { getTargetsOn } from '@/features/profile/utils/datedTargets';
import { isProteinAndWaterGuidanceSuitable } from '@/features/profile/utils/defaultTargets';
import { averageBy, groupBy, sortBy } from '@/shared/utils/arrays';
import {
  addDays,
  DAYS_PER_WEEK,
  getEarliestDate,
  getLatestDate,
  getWeekStart,
  listDates,
} from '@/shared/utils/dates';
import { findOption } from '@/shared/utils/options';

import { FOCUS_OPTIONS, PLAN_WEEK_COUNT } from '../constants/fourWeekPlan';

/** The metrics that a plan steps up, and the least it suggests for each. Calories are never among them. */
const MIN_STEPPED_TARGETS = { proteinG: 60, waterMl: 1500, moveMin: 5 };
const INTAKE_FOCUSES = ['protein', 'water'];

/** @typedef {{ index: number, weekStart: string, startDate: string, endDate: string }} PlanWeek */

/** @returns {PlanWeek[]} Weeks end on Sunday, so the first is shorter unless `planStartDate` is a Monday. */
export function listPlanWeeks(planStartDate) {
  return Array.from({ length: PLAN_WEEK_COUNT }, (_, index) => {
    const weekStart = addDays(getWeekStart(planStartDate), index * DAYS_PER_WEEK);
    const startDate = getLatestDate([weekStart, planStartDate]);
    return { index, weekStart, startDate, endDate: addDays(weekStart, DAYS_PER_WEEK - 1) };
  });
}

export function getPlanEndDate(plan) {
  return listPlanWeeks(plan.startDate).at(-1).endDate;
}

export function isDateInWeek(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}

export function listSteppedMetrics(metrics) {
  return metrics.filter((metric) => metric.name in MIN_STEPPED_TARGETS);
}

/** Omits protein and water for a user whose clinician sets them. */
export function listFocusOptions(profile) {
  if (isProteinAndWaterGuidanceSuitable(profile)) return FOCUS_OPTIONS;
  return FOCUS_OPTIONS.filter((option) => !INTAKE_FOCUSES.includes(option.value));
}

/** Returns the first option in place of a focus that a health flag rules out. */
export function getFocusOption(focus, profile) {
  const options = listFocusOptions(profile);
  return findOption(options, focus) ?? options[0];
}

/** Rises one step a week. It starts above `recentAverage`, and high enough to end at the own target. */
function calculateWeekTarget({ metric: { name, step, ownTarget }, recentAverage, weekIndex }) {
  const firstTarget = Math.max(
    MIN_STEPPED_TARGETS[name],
    ownTarget - (PLAN_WEEK_COUNT - 1) * step,
    (Math.floor((recentAverage ?? 0) / step) + 1) * step,
  );
  return Math.min(ownTarget, firstTarget + weekIndex * step);
}

function filterDaysOfWeek(workoutDays, { weekStart }) {
  return workoutDays.filter((day) => getWeekStart(day.date) === weekStart);
}

/**
 * Returns the weeks of a new plan, each a PlanWeek with its `focus`, `targets` and `workoutDays`.
 * Workout days on which the starter plan is due take each of `workoutPlans` in turn.
 */
export function proposePlanWeeks({ startDate, profile, metrics, recentTotals, workoutDays, workoutPlans }) {
  const rotatedDays = workoutDays.filter((day) => day.plan?.starter && !day.isDone && day.date >= startDate);
  const assignPlan = (day) =>
    rotatedDays.includes(day)
      ? { ...day, plan: workoutPlans[rotatedDays.indexOf(day) % workoutPlans.length] }
      : day;

  return listPlanWeeks(startDate).map((week) => ({
    ...week,
    focus: getFocusOption(FOCUS_OPTIONS[week.index].value, profile).value,
    targets: Object.fromEntries(
      listSteppedMetrics(metrics).map((metric) => {
        const recentAverage = averageBy(recentTotals, (totals) => totals[metric.name]);
        return [metric.name, calculateWeekTarget({ metric, recentAverage, weekIndex: week.index })];
      }),
    ),
    workoutDays: filterDaysOfWeek(workoutDays, week).map(assignPlan),
  }));
}

function getMostFrequentTarget(dailyTargets, name) {
  const groups = [...groupBy(dailyTargets, (targets) => targets[name]).values()];
  const [targets] = sortBy(groups, (group) => group.length).at(-1);
  return targets[name];
}

/**
 * Returns the weeks of a started `plan` in the shape of proposePlanWeeks. A week's target is the most
 * frequent one on its remaining days, since any day can have its own. A past week uses its last day.
 */
export function listStartedPlanWeeks({ plan, profile, metrics, workoutDays, today }) {
  return listPlanWeeks(plan.startDate).map((week) => {
    const firstDate = getEarliestDate([getLatestDate([week.startDate, today]), week.endDate]);
    const dailyTargets = listDates(firstDate, week.endDate).map((date) =>
      getTargetsOn(profile.targets, date),
    );
    return {
      ...week,
      focus: getFocusOption(plan.focuses[week.index], profile).value,
      targets: Object.fromEntries(
        listSteppedMetrics(metrics).map(({ name }) => [name, getMostFrequentTarget(dailyTargets, name)]),
      ),
      workoutDays: filterDaysOfWeek(workoutDays, week),
    };
  });
}
