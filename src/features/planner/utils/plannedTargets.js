import { TARGET_LIMITS } from '@/features/profile/constants/limits';
import { getOwnTargets, getTargetsOn } from '@/features/profile/utils/datedTargets';
import { listWithheldTargetNames } from '@/features/progress/utils/visibleTargets';
import { addDays } from '@/shared/utils/dates';

import { TARGET_METRICS } from '../constants/targetMetrics';

/**
 * Returns dated targets with `changes` applied from `startDate` to `endDate` inclusive. Every other date
 * keeps its targets, so the last entry remains the user's own.
 */
export function overrideTargetsBetween(datedTargets, { startDate, endDate, changes }) {
  if (Object.keys(changes).length === 0) return datedTargets;

  const effectiveDates = new Set([
    ...datedTargets.map((entry) => entry.effectiveDate),
    startDate,
    addDays(endDate, 1),
  ]);
  // The first entry also applies to every earlier date, so it must stay outside the range.
  if (startDate <= datedTargets[0].effectiveDate) effectiveDates.add(addDays(startDate, -1));

  return [...effectiveDates].sort().map((effectiveDate) => ({
    effectiveDate,
    ...getTargetsOn(datedTargets, effectiveDate),
    ...(effectiveDate >= startDate && effectiveDate <= endDate && changes),
  }));
}

/**
 * Returns the TARGET_METRICS that the planner may change, each with `ownTarget`, the target in Settings.
 * It omits those without a target, and those whose target is a clinician's figure.
 */
export function listPlannableMetrics({ profile, weightEntries }, today) {
  const ownTargets = getOwnTargets(profile.targets);
  const withheldNames = listWithheldTargetNames({ profile, weightEntries }, today);

  return TARGET_METRICS.map((metric) => ({ ...metric, ownTarget: ownTargets[metric.name] })).filter(
    ({ name, ownTarget }) => ownTarget > 0 && !withheldNames.includes(name),
  );
}

/** The planner never sets calories below the user's own target. */
export function getDayTargetLimits({ name, step, ownTarget }) {
  const { min, max } = TARGET_LIMITS[name];
  return { min: name === 'kcal' ? ownTarget : Math.min(Math.max(min, step), ownTarget), max };
}

export function getWeekTargetLimits(metric) {
  return { ...getDayTargetLimits(metric), max: metric.ownTarget };
}
