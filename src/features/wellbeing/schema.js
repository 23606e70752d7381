import * as v from 'valibot';

import { allowNull, createOptionSchema, entryFields } from '@/storage/fieldSchemas';

import { APPETITE_OPTIONS, ENERGY_OPTIONS, MOOD_OPTIONS, SEVERITY_OPTIONS } from './constants/options';

/**
 * `name` is a value of SYMPTOM_OPTIONS, or the text of an imported side effect that the list lacks.
 *
 * @typedef {{ name: string, severity: 'mild' | 'moderate' | 'severe' }} Symptom
 */
const symptomSchema = v.object({
  name: v.pipe(v.string(), v.nonEmpty()),
  severity: createOptionSchema(SEVERITY_OPTIONS),
});

/**
 * @typedef {object} CheckinFields
 * @property {number | null} mood 1 to 5.
 * @property {number | null} energy 1 to 5.
 * @property {number | null} appetite 1 to 5.
 * @property {Symptom[]} symptoms
 * @property {string | null} note
 *
 * @typedef {import('@/storage/fieldSchemas').Entry & CheckinFields} MoodCheckin
 */
export const moodCheckinSchema = v.object({
  ...entryFields,
  mood: allowNull(createOptionSchema(MOOD_OPTIONS)),
  energy: allowNull(createOptionSchema(ENERGY_OPTIONS)),
  appetite: allowNull(createOptionSchema(APPETITE_OPTIONS)),
  symptoms: v.optional(v.array(symptomSchema), []),
  note: allowNull(v.string()),
});
