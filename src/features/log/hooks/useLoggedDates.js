import { waterStore } from '@/features/hydration/store';
import { doseLogStore } from '@/features/medication/store';
import { getDoseLogDate } from '@/features/medication/utils/doseLogs';
import { movementStore } from '@/features/movement/store';
import { mealStore } from '@/features/nutrition/store';
import { weightStore } from '@/features/weight/store';
import { checkinStore } from '@/features/wellbeing/store';

/** Returns a set that holds each date in the range on which anything was logged. */
export function useLoggedDates(startDate, endDate) {
  const entries = [
    ...mealStore.useRecordsBetween(startDate, endDate),
    ...waterStore.useRecordsBetween(startDate, endDate),
    ...weightStore.useRecordsBetween(startDate, endDate),
    ...movementStore.useRecordsBetween(startDate, endDate),
    ...checkinStore.useRecordsBetween(startDate, endDate),
  ];
  return new Set([...entries.map((entry) => entry.date), ...doseLogStore.useRecords().map(getDoseLogDate)]);
}
