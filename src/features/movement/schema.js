import * as v from 'valibot';

import {
  allowNull,
  createOptionSchema,
  createRangeSchema,
  entryFields,
  idSchema,
} from '@/storage/fieldSchemas';

import { INTENSITY_OPTIONS, MOVEMENT_MINUTES_LIMITS, MOVEMENT_TYPE_OPTIONS } from './constants/movement';

/**
 * @typedef {object} MovementFields
 * @property {'walking' | 'strength' | 'stretching' | 'other'} type
 * @property {number} minutes
 * @property {'light' | 'moderate' | 'hard'} intensity
 * @property {number} kcalEst Estimated when saved, from the weight in effect on the entry's date.
 * @property {string | null} sessionId The workout session that created the entry.
 *
 * @typedef {import('@/storage/fieldSchemas').Entry & MovementFields} MovementEntry
 */
export const movementEntrySchema = v.object({
  ...entryFields,
  type: createOptionSchema(MOVEMENT_TYPE_OPTIONS),
  minutes: createRangeSchema(MOVEMENT_MINUTES_LIMITS),
  intensity: createOptionSchema(INTENSITY_OPTIONS),
  kcalEst: v.pipe(v.number(), v.integer(), v.minValue(0)),
  sessionId: allowNull(idSchema),
});
