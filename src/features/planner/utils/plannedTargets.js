import { TARGET_LIMITS } from '@/features/profile/constants/limits';
import { getOwnTargets, getTargetsOn } from '@/features/profile/utils/datedTargets';
import { calculateDefaultTargets } from '@/features/profile/utils/defaultTargets';
import { addDays } from '@/shared/utils/dates';

import { METRICS } from '../constants/metrics';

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
 * Adds to each of METRICS:
 * - `ownTarget`, the target in Settings.
 * - `isPlannable`, false without a target, and for a clinician's figure.
 * - `isWithheld`, true when the app sets no such target for a health reason.
 */
export function listProfileMetrics({ profile, weightKg, today }) {
  const ownTargets = getOwnTargets(profile.targets);
  const defaultTargets = calculateDefaultTargets({ profile, weightKg, date: today });

  return METRICS.map((metric) => {
    const ownTarget = ownTargets[metric.name];
    const isWithheld = defaultTargets[metric.name] === null;
    return { ...metric, ownTarget, isPlannable: !isWithheld && ownTarget > 0, isWithheld };
  });
}

/** Returns the targets on `date`. A withheld target is null on every date, unless it is the clinician's figure. */
export function getVisibleTargets({ datedTargets, metrics, date }) {
  const targets = getTargetsOn(datedTargets, date);
  return Object.fromEntries(
    metrics.map(({ name, ownTarget, isWithheld }) => [
      name,
      isWithheld && targets[name] !== ownTarget ? null : targets[name],
    ]),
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
