import * as v from 'valibot';

import { dateSchema } from '@/storage/fieldSchemas';

/**
 * @typedef {object} SetupDraft
 * @property {number} stepIndex
 * @property {string} date The day on which the answers were given.
 * @property {object} answers The form's values as typed, before validation.
 */
export const setupDraftSchema = v.object({
  stepIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
  date: dateSchema,
  answers: v.record(v.string(), v.unknown()),
});
