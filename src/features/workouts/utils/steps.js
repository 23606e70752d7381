import { calculateSetSeconds, SIDE_CHANGE_SECONDS } from './planning';
import { getExercise } from '../constants/exercises';

/**
 * A set, or the rest before it: a rest carries the indexes of the set that follows.
 *
 * @typedef {{ kind: 'set' | 'rest', exerciseIndex: number, setIndex: number, restSec?: number }} Step
 */

/** @returns {Step[]} */
export function listSteps(exercises) {
  const sets = exercises.flatMap((exercise, exerciseIndex) =>
    Array.from({ length: exercise.sets }, (_, setIndex) => ({ kind: 'set', exerciseIndex, setIndex })),
  );
  return sets.flatMap((set, index) => {
    const restSec = index === 0 ? 0 : exercises[sets[index - 1].exerciseIndex].restSec;
    return restSec > 0 ? [{ ...set, kind: 'rest', restSec }, set] : [set];
  });
}

/** Returns the step at `stepIndex` with its `exercise`, or undefined past the last step. */
export function getStep(session, stepIndex = session.stepIndex) {
  const step = listSteps(session.exercises)[stepIndex];
  return step && { ...step, exercise: session.exercises[step.exerciseIndex] };
}

export function isTimedSet({ kind, exercise }) {
  return kind === 'set' && getExercise(exercise.exerciseId).measure === 'seconds';
}

/** Returns the seconds left of the rest or timed set, or null when no countdown is running. */
export function getRemainingSeconds({ countdownEndSeconds, activeSeconds }) {
  return countdownEndSeconds === null ? null : countdownEndSeconds - activeSeconds;
}

/**
 * Splits the countdown of the current timed set, which covers both sides of a per-side exercise.
 *
 * @returns {{ phase: 'ready' | 'work' | 'first_side' | 'side_change' | 'second_side', seconds: number }}
 */
export function getTimedSetPhase(session) {
  const { exercise } = getStep(session);
  const remainingSeconds = getRemainingSeconds(session);
  if (remainingSeconds === null) return { phase: 'ready', seconds: exercise.seconds };
  if (!getExercise(exercise.exerciseId).isPerSide) return { phase: 'work', seconds: remainingSeconds };

  const secondsUntilSecondSide = remainingSeconds - exercise.seconds;
  if (secondsUntilSecondSide <= 0) return { phase: 'second_side', seconds: remainingSeconds };
  if (secondsUntilSecondSide <= SIDE_CHANGE_SECONDS)
    return { phase: 'side_change', seconds: secondsUntilSecondSide };
  return { phase: 'first_side', seconds: secondsUntilSecondSide - SIDE_CHANGE_SECONDS };
}

/** Returns how much of the current timed set has elapsed, from 0 to 1. */
export function calculateTimedSetProgress(session) {
  const remainingSeconds = getRemainingSeconds(session);
  return remainingSeconds === null
    ? 0
    : 1 - remainingSeconds / calculateSetSeconds(getStep(session).exercise);
}
