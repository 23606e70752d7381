import * as v from 'valibot';

import {
  allowNull,
  createOptionSchema,
  createRangeSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '@/storage/fieldSchemas';

import {
  HEIGHT_CM_LIMITS,
  SESSION_MINUTES_LIMITS,
  TARGET_LIMITS,
  WEIGHT_KG_LIMITS,
} from './constants/limits';
import {
  EQUIPMENT_OPTIONS,
  EXPERIENCE_OPTIONS,
  GOAL_OPTIONS,
  HEALTH_FLAG_OPTIONS,
  LIMITATION_OPTIONS,
  SEX_OPTIONS,
  UNIT_SYSTEM_OPTIONS,
  WATER_UNIT_OPTIONS,
  WEIGHT_UNIT_OPTIONS,
} from './constants/options';

const createTargetSchema = ({ max }) => allowNull(createRangeSchema({ min: 0, max }));

/**
 * Daily targets. Null means that the user has no such target.
 *
 * @typedef {object} Targets
 * @property {number | null} kcal
 * @property {number | null} proteinG
 * @property {number | null} waterMl
 * @property {number | null} moveMin
 */
const datedTargetsSchema = v.object({
  effectiveDate: dateSchema,
  kcal: createTargetSchema(TARGET_LIMITS.kcal),
  proteinG: createTargetSchema(TARGET_LIMITS.proteinG),
  waterMl: createTargetSchema(TARGET_LIMITS.waterMl),
  moveMin: createTargetSchema(TARGET_LIMITS.moveMin),
});

/**
 * @typedef {object} WorkoutPreferences
 * @property {'new' | 'some'} experience
 * @property {string[]} equipment Empty for no equipment.
 * @property {string[]} limitations
 * @property {number} minutesPerSession
 */
export const workoutPreferencesSchema = v.object({
  experience: createOptionSchema(EXPERIENCE_OPTIONS),
  equipment: v.array(createOptionSchema(EQUIPMENT_OPTIONS)),
  limitations: v.array(createOptionSchema(LIMITATION_OPTIONS)),
  minutesPerSession: createRangeSchema(SESSION_MINUTES_LIMITS),
});

/**
 * @typedef {object} Profile
 * @property {string} id
 * @property {'weight_loss' | 'strength' | 'habits'} goal
 * @property {'female' | 'male' | 'unspecified'} sex
 * @property {number} birthYear
 * @property {number} heightCm
 * @property {'metric' | 'imperial'} unit Decides the height unit, and the defaults of the other two.
 * @property {'kg' | 'lb' | 'st'} weightUnit
 * @property {'ml' | 'fl_oz'} waterUnit
 * @property {number} startWeightKg
 * @property {number | null} goalWeightKg
 * @property {string | null} treatmentStartDate Set when treatment began before the app was set up.
 * @property {string[]} healthFlags
 * @property {(Targets & { effectiveDate: string })[]} targets Oldest first.
 * @property {WorkoutPreferences} workoutPreferences
 * @property {boolean} deviceLock
 * @property {string} createdAt
 */
export const profileSchema = v.object({
  id: idSchema,
  goal: createOptionSchema(GOAL_OPTIONS),
  sex: createOptionSchema(SEX_OPTIONS),
  birthYear: v.pipe(v.number(), v.integer()),
  heightCm: createRangeSchema(HEIGHT_CM_LIMITS),
  unit: createOptionSchema(UNIT_SYSTEM_OPTIONS),
  weightUnit: createOptionSchema(WEIGHT_UNIT_OPTIONS),
  waterUnit: createOptionSchema(WATER_UNIT_OPTIONS),
  startWeightKg: createRangeSchema(WEIGHT_KG_LIMITS),
  goalWeightKg: allowNull(createRangeSchema(WEIGHT_KG_LIMITS)),
  treatmentStartDate: allowNull(dateSchema),
  healthFlags: v.optional(v.array(createOptionSchema(HEALTH_FLAG_OPTIONS)), []),
  targets: v.pipe(v.array(datedTargetsSchema), v.nonEmpty()),
  workoutPreferences: workoutPreferencesSchema,
  deviceLock: v.optional(v.boolean(), false),
  createdAt: timestampSchema,
});
