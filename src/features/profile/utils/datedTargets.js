import { calculateDefaultTargets } from './defaultTargets';

/**
 * Dates before the first entry use that entry, so that backdated logs have targets too.
 *
 * @returns {import('../schema').Targets}
 */
export function getTargetsOn(datedTargets, date) {
  const { effectiveDate, ...targets } =
    datedTargets.findLast((entry) => entry.effectiveDate <= date) ?? datedTargets[0];
  return targets;
}

/** Returns the targets that the user set. A four-week plan's temporary targets end in an entry that restores them. */
export function getOwnTargets(datedTargets) {
  return getTargetsOn(datedTargets, datedTargets.at(-1).effectiveDate);
}

/** Returns when the calorie target of `date` was first set, or set again after its removal. */
export function getKcalTargetStartDate(datedTargets, date) {
  const { kcal } = getTargetsOn(datedTargets, date);
  const removalIndex = datedTargets.findLastIndex(
    (entry) => entry.kcal === null && entry.effectiveDate <= date,
  );
  return datedTargets.find((entry, index) => index >= removalIndex && entry.kcal === kcal).effectiveDate;
}

/** Returns a list in which `targets` apply from `effectiveDate` onwards. Earlier dates keep theirs. */
export function replaceTargetsFrom(datedTargets, { effectiveDate, targets }) {
  return [
    ...datedTargets.filter((entry) => entry.effectiveDate < effectiveDate),
    { effectiveDate, ...targets },
  ];
}

export function pickChangedTargets(targets, previousTargets) {
  return Object.fromEntries(
    Object.entries(targets).filter(([name, target]) => target !== previousTargets[name]),
  );
}

/** Applies `changes` from `effectiveDate` onwards. The other targets keep their planned steps. */
export function changeTargetsFrom(datedTargets, { effectiveDate, changes }) {
  if (Object.keys(changes).length === 0) return datedTargets;

  const targets = { ...getTargetsOn(datedTargets, effectiveDate), ...changes };
  const plannedEntries = datedTargets.filter((entry) => entry.effectiveDate > effectiveDate);
  return [
    ...replaceTargetsFrom(datedTargets, { effectiveDate, targets }),
    ...plannedEntries.map((entry) => ({ ...entry, ...changes })),
  ];
}

/**
 * Returns the dated targets after a profile edit. A target that the edit rules out, such as water with
 * a new fluid limit, ends today, and one that it allows again returns. The others stay as they are.
 */
export function adaptTargetsToProfile({ profile, nextProfile, weightKg, today }) {
  const currentTargets = getTargetsOn(profile.targets, today);
  const previousDefaults = calculateDefaultTargets({ profile, weightKg, date: today });
  const nextDefaults = calculateDefaultTargets({ profile: nextProfile, weightKg, date: today });

  const changes = {};
  for (const [name, nextDefault] of Object.entries(nextDefaults)) {
    const wasAllowed = previousDefaults[name] !== null;
    const isAllowed = nextDefault !== null;
    if (wasAllowed && !isAllowed) changes[name] = null;
    if (!wasAllowed && isAllowed && currentTargets[name] === null) changes[name] = nextDefault;
  }
  return changeTargetsFrom(profile.targets, { effectiveDate: today, changes });
}
