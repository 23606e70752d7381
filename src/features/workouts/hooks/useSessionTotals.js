import { movementStore } from '@/features/movement/store';

/** Prefers the figures of the session's movement entry, which the user can correct in the log. */
export function useSessionTotals(session) {
  const movementEntry = movementStore.useRecord(session.id);
  const { at, date, minutes, kcalEst } = movementEntry ?? session;
  return { at, date, minutes, kcalEst, isInMovementLog: movementEntry !== undefined };
}
