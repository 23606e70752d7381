import { createEntryTime } from '@/shared/utils/entryTime';
import { clampNumber, isInRange } from '@/shared/utils/numbers';

import { calculateSetSeconds } from './planning';
import { calculateTimedSetProgress, getRemainingSeconds, getStep, isTimedSet, listSteps } from './steps';
import { SET_SECONDS_LIMITS } from '../constants/limits';

const MS_PER_SECOND = 1000;
/** A gap between two ticks that outlasts the countdown by more than this means that the user has left. */
const MAX_BACKGROUND_SECONDS = 120;
/** Pausing a forgotten player stops its clock and lets the screen sleep. */
const IDLE_TIMEOUT_SECONDS = 30 * 60;
/** A tap this soon after the controls change was aimed at the button that had the same position before. */
const DEBOUNCE_MS = 400;
const IRREVERSIBLE_ACTION_TYPES = ['start_timer', 'complete_step', 'skip_exercise'];

export const REST_EXTENSION_SECONDS = 15;

/**
 * These fields are never stored, so the time for which the app was closed cannot be counted.
 *
 * @typedef {object} ClockFields
 * @property {number | null} countedUntilMs The instant up to which time is counted. Null while paused.
 * @property {number} stepStartSeconds The `activeSeconds` at which the step was entered or resumed.
 * @property {number} controlsChangedAtMs The instant at which a step or its timer last started or resumed.
 *
 * @typedef {import('../schema').ActiveSession & ClockFields} PlayerState
 */

/** @returns {PlayerState} */
export function createPlayerState(session, now) {
  return {
    ...session,
    countedUntilMs: getStep(session) ? now.getTime() : null,
    stepStartSeconds: session.activeSeconds,
    controlsChangedAtMs: 0,
  };
}

export function isPlayerRunning(state) {
  return state.countedUntilMs !== null;
}

function pausePlayer(state) {
  return { ...state, countedUntilMs: null };
}

function resumePlayer(state, now) {
  return { ...createPlayerState(state, now), controlsChangedAtMs: now.getTime() };
}

function startCountdown(state, seconds) {
  return { ...state, countdownEndSeconds: state.activeSeconds + seconds };
}

function startTimedSet(state, now) {
  const setSeconds = calculateSetSeconds(getStep(state).exercise);
  return { ...startCountdown(state, setSeconds), controlsChangedAtMs: now.getTime() };
}

function enterStep(state, stepIndex, now) {
  const nextState = {
    ...state,
    stepIndex,
    stepStartSeconds: state.activeSeconds,
    countdownEndSeconds: null,
    controlsChangedAtMs: now.getTime(),
  };
  const step = getStep(nextState);
  if (!step) return pausePlayer(nextState);
  return step.kind === 'rest' ? startCountdown(nextState, step.restSec) : nextState;
}

/** A timed set that ends early records the part that was done. */
function createCompletedSet(state) {
  const step = getStep(state);
  const { exerciseId, reps, seconds, loadKg } = step.exercise;
  if (!isTimedSet(step)) return { exerciseId, reps, loadKg };

  const elapsedSeconds = Math.round(seconds * calculateTimedSetProgress(state));
  return { exerciseId, seconds: clampNumber(elapsedSeconds, SET_SECONDS_LIMITS), loadKg };
}

function completeStep(state, now) {
  const nextState = enterStep(state, state.stepIndex + 1, now);
  if (getStep(state).kind === 'rest') return nextState;
  return {
    ...nextState,
    ...createEntryTime(now),
    completedSets: [...state.completedSets, createCompletedSet(state)],
  };
}

function skipExercise(state, now) {
  const steps = listSteps(state.exercises);
  const { exerciseIndex } = getStep(state);
  const nextIndex = steps.findIndex((step) => step.kind === 'set' && step.exerciseIndex > exerciseIndex);
  return enterStep(state, nextIndex === -1 ? steps.length : nextIndex, now);
}

function editExercise(state, changes) {
  const editedExercise = getStep(state).exercise;
  const exercises = state.exercises.map((exercise) =>
    exercise === editedExercise ? { ...exercise, ...changes } : exercise,
  );
  return { ...state, exercises };
}

/** Completes each countdown that ends within `seconds`, so the rest after a timed set starts on time. */
function addActiveSeconds(state, seconds, now) {
  const remainingSeconds = getRemainingSeconds(state);
  if (remainingSeconds === null || seconds < remainingSeconds) {
    return { ...state, activeSeconds: state.activeSeconds + seconds };
  }
  const nextState = completeStep({ ...state, activeSeconds: state.countdownEndSeconds }, now);
  return isPlayerRunning(nextState)
    ? addActiveSeconds(nextState, seconds - remainingSeconds, now)
    : nextState;
}

function advanceClock(state, now) {
  if (!isPlayerRunning(state)) return state;

  const seconds = Math.floor((now.getTime() - state.countedUntilMs) / MS_PER_SECOND);
  if (seconds === 0) return state;
  // The device's clock was set back.
  if (seconds < 0) return { ...state, countedUntilMs: now.getTime() };
  if (seconds > (getRemainingSeconds(state) ?? 0) + MAX_BACKGROUND_SECONDS) return pausePlayer(state);
  if (state.activeSeconds - state.stepStartSeconds >= IDLE_TIMEOUT_SECONDS) return pausePlayer(state);
  return addActiveSeconds(
    { ...state, countedUntilMs: state.countedUntilMs + seconds * MS_PER_SECOND },
    seconds,
    now,
  );
}

/** Detects the second tap of a double tap, and a tap that arrives just after a countdown has ended. */
function isStaleAction(state, { type, stepIndex, now }) {
  if (stepIndex !== state.stepIndex) return true;
  const msSinceChange = now.getTime() - state.controlsChangedAtMs;
  return IRREVERSIBLE_ACTION_TYPES.includes(type) && isInRange(msSinceChange, { min: 0, max: DEBOUNCE_MS });
}

/**
 * Every action has `now`. One that the user triggers also has the `stepIndex` that was on screen.
 *
 * @param {PlayerState} previousState
 * @returns {PlayerState}
 */
export function reducePlayer(previousState, action) {
  const state = advanceClock(previousState, action.now);
  if (action.type === 'tick' || isStaleAction(state, action)) return state;

  switch (action.type) {
    case 'pause':
      return pausePlayer(state);
    case 'resume':
      return resumePlayer(state, action.now);
    case 'start_timer':
      return startTimedSet(state, action.now);
    case 'extend_rest':
      return startCountdown(state, getRemainingSeconds(state) + REST_EXTENSION_SECONDS);
    case 'edit_exercise':
      return editExercise(state, action.changes);
    case 'complete_step':
      return completeStep(state, action.now);
    case 'skip_exercise':
      return skipExercise(state, action.now);
    default:
      throw new Error(`Unknown player action type ${action.type}`);
  }
}
