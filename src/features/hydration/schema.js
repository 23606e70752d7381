import * as v from 'valibot';

import { createRangeSchema, entryFields } from '@/storage/fieldSchemas';

import { WATER_ML_LIMITS } from './constants/water';

/** @typedef {import('@/storage/fieldSchemas').Entry & { ml: number }} WaterEntry */
export const waterEntrySchema = v.object({ ...entryFields, ml: createRangeSchema(WATER_ML_LIMITS) });
