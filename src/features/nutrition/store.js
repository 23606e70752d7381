import { createEntryStore, createListStore } from '@/storage';

import { favouriteMealSchema, mealEntrySchema } from './schema';

export const mealStore = createEntryStore({ name: 'mealEntries', schema: mealEntrySchema });

export const favouriteMealStore = createListStore({
  name: 'favouriteMeals',
  schema: favouriteMealSchema,
  sortField: 'id',
});
