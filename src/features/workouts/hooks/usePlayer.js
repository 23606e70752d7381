import { useEffect, useEffectEvent, useReducer } from 'react';

import { useIsLocked } from '@/features/lock/hooks/useIsLocked';
import { playImpactHaptic } from '@/shared/utils/haptics';
import { runWithRetry } from '@/shared/utils/writes';

import { saveSessionProgress } from '../actions';
import { createPlayerState, isPlayerRunning, reducePlayer } from '../utils/playerReducer';
import { getStep, getTimedSetPhase, isTimedSet } from '../utils/steps';

/** Shorter than a second, so that timer drift never skips a displayed second. */
const TICK_INTERVAL_MS = 250;
/** The most active time that is lost when the app is killed. */
const CHECKPOINT_INTERVAL_SECONDS = 5;

/** Runs `storedSession` from mount. Returns its PlayerState, `isTicking` and `sendAction(type, fields)`. */
export function usePlayer(storedSession) {
  const [state, dispatch] = useReducer(reducePlayer, storedSession, (session) =>
    createPlayerState(session, new Date()),
  );
  const { stepIndex, countdownEndSeconds, exercises } = state;
  const isRunning = isPlayerRunning(state);

  // Without ticks, time behind the device lock is treated like time in the background.
  const isTicking = !useIsLocked() && isRunning;
  useEffect(() => {
    if (!isTicking) return undefined;
    const interval = setInterval(() => dispatch({ type: 'tick', now: new Date() }), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isTicking]);

  const checkpointIndex = Math.floor(state.activeSeconds / CHECKPOINT_INTERVAL_SECONDS);
  const saveProgress = useEffectEvent(() => runWithRetry(() => saveSessionProgress(state)));
  useEffect(() => {
    saveProgress();
  }, [stepIndex, countdownEndSeconds, exercises, isRunning, checkpointIndex]);

  const step = getStep(state);
  const timedSetPhase = step && isTimedSet(step) ? getTimedSetPhase(state).phase : null;
  useEffect(playImpactHaptic, [stepIndex, timedSetPhase]);

  function sendAction(type, fields) {
    dispatch({ type, stepIndex, now: new Date(), ...fields });
  }

  return { state, isTicking, sendAction };
}
