import { EQUIPMENT_OPTIONS, LIMITATION_OPTIONS } from '@/features/profile/constants/options';
import { groupBy } from '@/shared/utils/arrays';
import { formatCount, formatList, joinDetails } from '@/shared/utils/format';
import { formatMeasure } from '@/shared/utils/measures';

import { getLoadUnit } from './loads';
import { SECONDS_PER_MINUTE } from './planning';
import { summarizeExercises } from './plans';
import { getStep } from './steps';
import { getExercise } from '../constants/exercises';

/** The other limitations are body parts, which read as "easy on knees". */
const LIMITATION_PHRASES = { balance: 'well supported', floor_transfer: 'no floor work' };
/** The other categories are working exercises, which are described by their sets. */
const CATEGORY_LABELS = { warm_up: 'Warm-up', cool_down: 'Cool-down' };

/** Returns text such as "06:12". */
export function formatClock(totalSeconds) {
  const parts = [Math.floor(totalSeconds / SECONDS_PER_MINUTE), totalSeconds % SECONDS_PER_MINUTE];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function describeEquipment(exercises) {
  const labels = EQUIPMENT_OPTIONS.filter(({ value }) =>
    exercises.some(({ equipment }) => equipment === value),
  ).map(({ label }, index) => (index === 0 ? label : label.toLowerCase()));
  return formatList(labels) || 'No equipment';
}

/** Returns text such as "Chair and band · easy on knees". */
export function describePlan({ exercises, preferences: { limitations } }) {
  const bodyParts = LIMITATION_OPTIONS.filter(
    ({ value }) => limitations.includes(value) && !LIMITATION_PHRASES[value],
  ).map(({ label }) => label.toLowerCase());

  return joinDetails([
    describeEquipment(exercises),
    bodyParts.length > 0 && `easy on ${formatList(bodyParts)}`,
    ...limitations.map((limitation) => LIMITATION_PHRASES[limitation]),
  ]);
}

export function describePlanLength(exercises) {
  const { minutes, exerciseCount } = summarizeExercises(exercises);
  return joinDetails([`${minutes} min`, formatCount(exerciseCount, 'exercise')]);
}

/** Returns text such as "45 s", "2 min" or "1 min 20 s". */
function describeSeconds(totalSeconds) {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

/** Returns text such as "8 reps each side". */
export function describeSetAmount({ exerciseId, reps, seconds }) {
  const { measure, isPerSide } = getExercise(exerciseId);
  const amount = measure === 'reps' ? formatCount(reps, 'rep') : describeSeconds(seconds);
  return isPerSide ? `${amount} each side` : amount;
}

/** Returns the label that replaces the set count of a warm-up or cool-down with one set, or else undefined. */
function getSingleSetLabel({ exerciseId, sets }) {
  return sets === 1 ? CATEGORY_LABELS[getExercise(exerciseId).category] : undefined;
}

/** Returns text such as "2 × 8 reps each side · 45 s rest" or "Warm-up · 2 min". */
export function describePrescription(exercise) {
  const label = getSingleSetLabel(exercise);
  const amount = describeSetAmount(exercise);
  const rest = exercise.restSec > 0 && `${exercise.restSec} s rest`;
  return joinDetails(label ? [label, amount, rest] : [`${exercise.sets} × ${amount}`, rest]);
}

/** Returns text such as "8 reps with 5 kg". */
export function describeCompletedSet(set, weightUnit) {
  const amount = describeSetAmount(set);
  return set.loadKg ? `${amount} with ${formatMeasure(set.loadKg, getLoadUnit(weightUnit))}` : amount;
}

/** Counts the equal sets of one exercise: "2 × 8 reps · 6 reps". */
export function describeCompletedSets(sets, weightUnit) {
  const setsByDescription = groupBy(sets, (set) => describeCompletedSet(set, weightUnit));
  return joinDetails(
    [...setsByDescription].map(([description, equalSets]) =>
      equalSets.length > 1 ? `${equalSets.length} × ${description}` : description,
    ),
  );
}

export function describeSessionTitle({ title, isLighter }) {
  return isLighter ? `${title}, lighter` : title;
}

export function describeSetPosition({ setIndex, exercise }) {
  return getSingleSetLabel(exercise) ?? `Set ${setIndex + 1} of ${exercise.sets}`;
}

export function describeExercisePosition(session) {
  const step = getStep(session);
  return step ? `Exercise ${step.exerciseIndex + 1} of ${session.exercises.length}` : 'Ready to finish';
}

/** Describes what follows the current set: "45 s rest, then Wall push-up". */
export function describeNextStep(session) {
  const step = getStep(session, session.stepIndex + 1);
  if (!step) return 'your summary';

  const setName = step.setIndex > 0 ? `set ${step.setIndex + 1}` : getExercise(step.exercise.exerciseId).name;
  return step.kind === 'rest' ? `${step.restSec} s rest, then ${setName}` : setName;
}

export function describeSessionProgress(session) {
  return joinDetails([describeExercisePosition(session), `${formatClock(session.activeSeconds)} so far`]);
}
