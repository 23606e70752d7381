import { getOwnTargets, getTargetsOn } from '@/features/profile/utils/datedTargets';
import { calculateDefaultTargets } from '@/features/profile/utils/defaultTargets';
import { getWeightKgOn } from '@/features/weight/utils/weights';

/** Returns the names of the targets that the app does not suggest, for a health reason. */
export function listWithheldTargetNames({ profile, weightEntries }, today) {
  const weightKg = getWeightKgOn({ weightEntries, profile, date: today });
  const defaultTargets = calculateDefaultTargets({ profile, weightKg, date: today });
  return Object.keys(defaultTargets).filter((name) => defaultTargets[name] === null);
}

/**
 * Returns the targets to show for `date`. One that has since been removed is null on every date, and so
 * is a withheld one that a clinician's figure has replaced.
 *
 * @returns {import('@/features/profile/schema').Targets}
 */
export function getVisibleTargets(records, { date, today }) {
  const ownTargets = getOwnTargets(records.profile.targets);
  const withheldNames = listWithheldTargetNames(records, today);

  return Object.fromEntries(
    Object.entries(getTargetsOn(records.profile.targets, date)).map(([name, target]) => {
      const isRemoved = !ownTargets[name];
      const isReplaced = withheldNames.includes(name) && target !== ownTargets[name];
      return [name, isRemoved || isReplaced ? null : target];
    }),
  );
}
