import { waterStore } from '@/features/hydration/store';
import { movementStore } from '@/features/movement/store';
import { mealStore } from '@/features/nutrition/store';
import { listDates } from '@/shared/utils/dates';

import { sumLoggedTotals } from '../utils/loggedTotals';

/** Returns the totals of each date from `startDate` to `endDate` inclusive. */
export function useLoggedTotals(startDate, endDate) {
  const records = {
    meals: mealStore.useRecordsBetween(startDate, endDate),
    waterEntries: waterStore.useRecordsBetween(startDate, endDate),
    movementEntries: movementStore.useRecordsBetween(startDate, endDate),
  };
  return listDates(startDate, endDate).map((date) => sumLoggedTotals({ ...records, date }));
}
