import * as v from 'valibot';

import { GOAL_OPTIONS, LIMITATION_OPTIONS } from '@/features/profile/constants/options';
import { workoutPreferencesSchema } from '@/features/profile/schema';
import {
  allowNull,
  createOptionSchema,
  createRangeSchema,
  dateSchema,
  entryFields,
  idSchema,
  timestampSchema,
} from '@/storage/fieldSchemas';

import { getExercise } from './constants/exercises';
import {
  LOAD_KG_LIMITS,
  REPS_LIMITS,
  REST_SECONDS_LIMITS,
  SET_COUNT_LIMITS,
  SET_SECONDS_LIMITS,
} from './constants/limits';

const titleSchema = v.pipe(v.string(), v.nonEmpty());
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const loadSchema = allowNull(createRangeSchema(LOAD_KG_LIMITS));

/** Accepts `fields` beside a known `exerciseId` and its reps or seconds. */
function createExerciseSchema(fields) {
  return v.pipe(
    v.object({
      exerciseId: idSchema,
      reps: v.optional(createRangeSchema(REPS_LIMITS)),
      seconds: v.optional(createRangeSchema(SET_SECONDS_LIMITS)),
      ...fields,
    }),
    v.check((record) => {
      const exercise = getExercise(record.exerciseId);
      return exercise !== undefined && record[exercise.measure] !== undefined;
    }, 'Expected an exerciseId from the exercise table, with a value for its measure'),
  );
}

const prescriptionFields = {
  sets: createRangeSchema(SET_COUNT_LIMITS),
  restSec: createRangeSchema(REST_SECONDS_LIMITS),
};

const planExerciseSchema = createExerciseSchema({
  ...prescriptionFields,
  name: v.string(),
  equipment: v.string(),
  modification: v.string(),
});

/**
 * @typedef {object} WorkoutPlan
 * @property {string} id
 * @property {string} title
 * @property {string} createdAt
 * @property {boolean} starter
 * @property {import('./utils/planning').PlanPreferences} preferences The inputs that it was built from.
 * @property {string[]} waivedLimitations Limitations of the profile that the user deselected for this plan.
 * @property {import('./utils/planning').PlanExercise[]} exercises
 */
export const workoutPlanSchema = v.object({
  id: idSchema,
  title: titleSchema,
  createdAt: timestampSchema,
  starter: v.boolean(),
  preferences: v.object({ goal: createOptionSchema(GOAL_OPTIONS), ...workoutPreferencesSchema.entries }),
  waivedLimitations: v.array(createOptionSchema(LIMITATION_OPTIONS)),
  exercises: v.pipe(v.array(planExerciseSchema), v.nonEmpty()),
});

/** @typedef {{ exerciseId: string, reps?: number, seconds?: number, loadKg: number | null }} CompletedSet */
const completedSetSchema = createExerciseSchema({ loadKg: loadSchema });

/**
 * `at` and `date` are those of the latest completed set, or else of the start, so that a workout is
 * logged on the day it was done, whenever Finish is pressed.
 *
 * @typedef {object} SessionFields
 * @property {string} planId
 * @property {string} title Copied from the plan, which may be renamed or deleted.
 * @property {boolean} isLighter
 * @property {string} startedAt
 * @property {number} activeSeconds
 * @property {CompletedSet[]} completedSets
 */
const sessionFields = {
  ...entryFields,
  planId: idSchema,
  title: titleSchema,
  isLighter: v.boolean(),
  startedAt: timestampSchema,
  activeSeconds: countSchema,
  completedSets: v.array(completedSetSchema),
};

const sessionExerciseSchema = createExerciseSchema({
  ...prescriptionFields,
  loadKg: loadSchema,
  previousSet: allowNull(completedSetSchema),
});

/**
 * @typedef {object} ProgressFields
 * @property {object[]} exercises The plan's exercises, with the `reps` and `loadKg` of their next set,
 *   and the `previousSet` from an earlier session.
 * @property {number} stepIndex Index into `listSteps(exercises)`.
 * @property {number | null} countdownEndSeconds The `activeSeconds` at which the rest or timed set ends.
 *
 * @typedef {import('@/storage/fieldSchemas').Entry & SessionFields & ProgressFields} ActiveSession
 */
export const activeSessionSchema = v.object({
  ...sessionFields,
  exercises: v.pipe(v.array(sessionExerciseSchema), v.nonEmpty()),
  stepIndex: countSchema,
  countdownEndSeconds: allowNull(countSchema),
});

/**
 * @typedef {object} OutcomeFields
 * @property {'completed' | 'abandoned'} status
 * @property {string} endedAt
 * @property {number} minutes 0 when abandoned.
 * @property {number} kcalEst 0 when abandoned.
 *
 * @typedef {import('@/storage/fieldSchemas').Entry & SessionFields & OutcomeFields} WorkoutSession
 */
export const workoutSessionSchema = v.object({
  ...sessionFields,
  status: v.picklist(['completed', 'abandoned']),
  endedAt: timestampSchema,
  minutes: countSchema,
  kcalEst: countSchema,
});

/**
 * @typedef {{ date: string, planId: string }} PlannedWorkout
 *
 * @typedef {object} WorkoutWeek A week that the user has planned. Any other week gets suggested days.
 * @property {string} id The date of its Monday.
 * @property {PlannedWorkout[]} workouts Empty for a week of rest.
 */
export const workoutWeekSchema = v.object({
  id: dateSchema,
  workouts: v.array(v.object({ date: dateSchema, planId: idSchema })),
});
