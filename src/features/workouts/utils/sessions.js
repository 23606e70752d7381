import { MOVEMENT_MINUTES_LIMITS } from '@/features/movement/constants/movement';
import { estimateMovementKcal } from '@/features/movement/utils/estimateMovementKcal';
import { createTimestamp } from '@/shared/utils/dates';
import { createEntryTime } from '@/shared/utils/entryTime';
import { clampNumber } from '@/shared/utils/numbers';

import { SECONDS_PER_MINUTE } from './planning';
import { listPlanExercises } from './plans';

export function isSessionCompleted(session) {
  return session.status === 'completed';
}

/**
 * Prefills each load with the one last used. `pastSessions` are oldest first.
 *
 * @returns {import('../schema').ActiveSession}
 */
export function createSession({ id, plan, isLighter, pastSessions, now }) {
  const pastSets = pastSessions.filter(isSessionCompleted).flatMap((session) => session.completedSets);
  const exercises = listPlanExercises(plan, { isLighter }).map((exercise) => {
    const previousSet = pastSets.findLast((set) => set.exerciseId === exercise.exerciseId) ?? null;
    return { ...exercise, previousSet, loadKg: previousSet?.loadKg ?? null };
  });

  return {
    id,
    ...createEntryTime(now),
    planId: plan.id,
    title: plan.title,
    isLighter,
    startedAt: createTimestamp(now),
    activeSeconds: 0,
    completedSets: [],
    exercises,
    stepIndex: 0,
    countdownEndSeconds: null,
  };
}

/** Returns the completed session and its movement entry, which share an id. */
export function completeSession({ activeSession, weightKg, now }) {
  const { id, at, date, isLighter, activeSeconds } = activeSession;
  const minutes = clampNumber(Math.round(activeSeconds / SECONDS_PER_MINUTE), MOVEMENT_MINUTES_LIMITS);
  const movement = { type: 'strength', intensity: isLighter ? 'light' : 'moderate', minutes };
  const kcalEst = estimateMovementKcal({ ...movement, weightKg });

  return {
    session: { ...activeSession, status: 'completed', endedAt: createTimestamp(now), minutes, kcalEst },
    movementEntry: { id, at, date, ...movement, kcalEst, sessionId: id },
  };
}
