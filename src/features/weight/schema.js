import * as v from 'valibot';

import { WEIGHT_KG_LIMITS } from '@/features/profile/constants/limits';
import { createRangeSchema, entryFields } from '@/storage/fieldSchemas';

/**
 * `id` equals `date`, which is what limits a day to one weight.
 *
 * @typedef {import('@/storage/fieldSchemas').Entry & { kg: number }} WeightEntry
 */
export const weightEntrySchema = v.pipe(
  v.object({ ...entryFields, kg: createRangeSchema(WEIGHT_KG_LIMITS) }),
  v.check((entry) => entry.id === entry.date, 'Expected the id of a weight entry to equal its date'),
);
