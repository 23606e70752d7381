import { calculateDefaultTargets } from '@/features/profile/utils/defaultTargets';
import { formatList } from '@/shared/utils/format';
import { findOption } from '@/shared/utils/options';

import { REPLY_ACTIONS } from '../constants/replyActions';

const TARGET_NOUNS = { kcal: 'calories', proteinG: 'protein', waterMl: 'water' };

/** Lists the names of the targets that the app does not set for this user, for a health reason. */
export function listWithheldTargets({ profile, weightKg, date }) {
  const defaultTargets = calculateDefaultTargets({ profile, weightKg, date });
  return Object.keys(defaultTargets).filter((target) => defaultTargets[target] === null);
}

/** Returns text such as "protein and water". */
export function formatWithheldTargets(withheldTargets) {
  return formatList(withheldTargets.map((target) => TARGET_NOUNS[target]));
}

/** Returns the note that follows every reply, or null when no target is withheld. */
export function describeClinicianLimits(withheldTargets) {
  if (withheldTargets.length === 0) return null;
  const subjects = withheldTargets.flatMap((target) =>
    target === 'kcal' ? ['food', 'weight'] : TARGET_NOUNS[target],
  );
  return `Follow your clinician’s advice and limits on ${formatList(subjects)}. They come before anything here.`;
}

/**
 * Returns the text to show for a reply: its alternative if it urges one of `withheldTargets`. The history
 * always holds `text`, so the server cannot tell which was shown.
 */
export function selectReplyText({ text, alternative }, withheldTargets) {
  const isUnsuitable = alternative?.urgedTargets.some((target) => withheldTargets.includes(target));
  return isUnsuitable ? alternative.text : text;
}

/** Returns the REPLY_ACTIONS for `actionValues`, except unknown ones and those for a withheld target. */
export function listSuitableActions(actionValues, withheldTargets) {
  return actionValues
    .map((value) => findOption(REPLY_ACTIONS, value))
    .filter((action) => action && !withheldTargets.includes(action.target));
}
