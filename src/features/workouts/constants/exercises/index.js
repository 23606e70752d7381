import { CARRY_BALANCE_EXERCISES } from './carryBalance';
import { COOL_DOWN_EXERCISES } from './coolDown';
import { CORE_EXERCISES } from './core';
import { HINGE_EXERCISES } from './hinge';
import { PULL_EXERCISES } from './pull';
import { PUSH_EXERCISES } from './push';
import { SQUAT_EXERCISES } from './squat';
import { WARM_UP_EXERCISES } from './warmUp';

/** @typedef {'knee'|'back'|'shoulder'|'wrist'|'hip'|'balance'|'floor_transfer'} Limitation */

/**
 * @typedef {object} Exercise
 * @property {string} id Stored in plans and sessions, so it must never change.
 * @property {string} name
 * @property {'warm_up'|'squat'|'hinge'|'push'|'pull'|'core'|'carry_balance'|'cool_down'} category
 * @property {'primary'|'accessory'|'gentle'} role `primary` is the first choice of its category, `accessory`
 *   complements it, and `gentle` is a low-load substitute for when limitations exclude the others.
 * @property {'none'|'chair'|'band'|'dumbbells'|'gym'} equipment `none` assumes a wall and a worktop.
 * @property {'new'|'some'} level Minimum experience.
 * @property {Limitation[]} conflicts
 * @property {'reps'|'seconds'} measure
 * @property {boolean} isPerSide Whether one set is the reps or seconds on each side in turn.
 * @property {boolean} [isHighImpact]
 * @property {string[]} cues Two or three sentences.
 * @property {string} easierVariation A phrase that is displayed after "Easier: ".
 */

/** @type {Exercise[]} */
export const EXERCISES = [
  ...WARM_UP_EXERCISES,
  ...SQUAT_EXERCISES,
  ...HINGE_EXERCISES,
  ...PUSH_EXERCISES,
  ...PULL_EXERCISES,
  ...CORE_EXERCISES,
  ...CARRY_BALANCE_EXERCISES,
  ...COOL_DOWN_EXERCISES,
];

const EXERCISES_BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** @returns {Exercise|undefined} `undefined` when `exerciseId` is not in the table. */
export function getExercise(exerciseId) {
  return EXERCISES_BY_ID.get(exerciseId);
}
