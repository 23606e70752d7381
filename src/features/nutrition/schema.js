import * as v from 'valibot';

import {
  allowNull,
  createOptionSchema,
  createRangeSchema,
  entryFields,
  idSchema,
} from '@/storage/fieldSchemas';

import { MACRO_GRAMS_LIMITS, MEAL_KCAL_LIMITS, MEAL_SLOT_OPTIONS } from './constants/meals';

/**
 * A nutrient that was left blank is null, not 0.
 *
 * @typedef {object} Nutrients
 * @property {number | null} kcal
 * @property {number | null} proteinG
 * @property {number | null} carbsG
 * @property {number | null} fatG
 */
const nutrientFields = {
  kcal: allowNull(createRangeSchema(MEAL_KCAL_LIMITS)),
  proteinG: allowNull(createRangeSchema(MACRO_GRAMS_LIMITS)),
  carbsG: allowNull(createRangeSchema(MACRO_GRAMS_LIMITS)),
  fatG: allowNull(createRangeSchema(MACRO_GRAMS_LIMITS)),
};

/** @typedef {import('@/storage/fieldSchemas').Entry & Nutrients & { slot: string, name: string | null }} MealEntry */
export const mealEntrySchema = v.object({
  ...entryFields,
  slot: createOptionSchema(MEAL_SLOT_OPTIONS),
  name: allowNull(v.string()),
  ...nutrientFields,
});

/**
 * `id` is the name in lower case, so saving a name again replaces that favourite.
 *
 * @typedef {Nutrients & { id: string, name: string }} FavouriteMeal
 */
export const favouriteMealSchema = v.object({ id: idSchema, name: v.string(), ...nutrientFields });
