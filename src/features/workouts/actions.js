import { movementStore } from '@/features/movement/store';
import { profileStore } from '@/features/profile/store';
import { weightStore } from '@/features/weight/store';
import { getWeightKgOn } from '@/features/weight/utils/weights';
import { createTimestamp } from '@/shared/utils/dates';
import { createId } from '@/shared/utils/ids';
import { removeWithUndo } from '@/shared/utils/writes';

import { activeSessionStore, planStore, sessionStore } from './store';
import { completeSession, createSession } from './utils/sessions';

export function renamePlan(planId, title) {
  return planStore.saveRecord({ ...planStore.findRecord(planId), title });
}

export function deletePlan(planId) {
  return removeWithUndo({ store: planStore, record: planStore.findRecord(planId), message: 'Plan deleted' });
}

/** Does nothing while another session is active. */
export function startSession({ plan, isLighter }) {
  return activeSessionStore.changeRecords((activeSessions) => {
    if (activeSessions.length > 0) return {};
    const pastSessions = sessionStore.getRecords();
    return {
      savedRecords: [createSession({ id: createId(), plan, isLighter, pastSessions, now: new Date() })],
    };
  });
}

/**
 * Returns `session`, or its stored record if that is further along, because a Retry can carry a stale one.
 * Returns null once it has ended, so that a late write cannot reactivate it.
 */
function findLatestProgress(session) {
  const storedSession = activeSessionStore.findRecord(session.id);
  if (!storedSession) return null;
  const isStale =
    session.stepIndex < storedSession.stepIndex || session.activeSeconds < storedSession.activeSeconds;
  return isStale ? storedSession : session;
}

export function saveSessionProgress(session) {
  return activeSessionStore.changeRecords(() => {
    const activeSession = findLatestProgress(session);
    return { savedRecords: activeSession ? [activeSession] : [] };
  });
}

// finishSession and discardSession each take three writes. Every record has the session's id and the
// active record is removed last, so both are safe to call after one of them has failed midway.

export async function finishSession(playerState) {
  const activeSession = findLatestProgress(playerState);
  if (!activeSession) return;

  const weightKg = getWeightKgOn({
    weightEntries: weightStore.getRecords(),
    profile: profileStore.getValue(),
    date: activeSession.date,
  });
  const { session, movementEntry } = completeSession({ activeSession, weightKg, now: new Date() });
  await movementStore.saveRecord(movementEntry);
  await sessionStore.saveRecord(session);
  await activeSessionStore.removeRecord(session.id);
}

export async function discardSession(activeSession) {
  if (!activeSessionStore.findRecord(activeSession.id)) return;

  const endedAt = createTimestamp(new Date());
  await movementStore.removeRecord(activeSession.id);
  await sessionStore.saveRecord({ ...activeSession, status: 'abandoned', endedAt, minutes: 0, kcalEst: 0 });
  await activeSessionStore.removeRecord(activeSession.id);
}

export async function deleteSession(sessionId) {
  await movementStore.removeRecord(sessionId);
  await sessionStore.removeRecord(sessionId);
}
