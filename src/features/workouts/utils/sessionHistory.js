import { sortBy } from '@/shared/utils/arrays';

import { isSessionCompleted } from './sessions';

/**
 * Returns `session` with the time and figures of its `movementEntry`, which the user can edit in the log,
 * or with `isRemovedFromLog` when `movementEntry` is undefined.
 */
export function applyLogCorrections(session, movementEntry) {
  if (!movementEntry) return { ...session, isRemovedFromLog: true };
  const { at, date, minutes, kcalEst } = movementEntry;
  return { ...session, at, date, minutes, kcalEst };
}

/** Newest first, by corrected time. */
export function listCompletedSessions(sessions, movementEntries) {
  const entriesById = new Map(movementEntries.map((entry) => [entry.id, entry]));
  const correctedSessions = sessions
    .filter(isSessionCompleted)
    .map((session) => applyLogCorrections(session, entriesById.get(session.id)));
  return sortBy(correctedSessions, (session) => session.at).reverse();
}
