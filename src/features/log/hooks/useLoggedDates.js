import { waterStore } from '@/features/hydration/store';
import { doseLogStore } from '@/features/medication/store';
import { getDoseLogDate } from '@/features/medication/utils/doseLogs';
import { movementStore } from '@/features/movement/store';
import { mealStore } from '@/features/nutrition/store';
import { weightStore } from '@/features/weight/store';
import { checkinStore } from '@/features/wellbeing/store';
import { useToday } from '@/shared/hooks/useNow';

/** Returns a set that holds each date in the range on which anything was logged. */
export function useLoggedDates(startDate, endDate) {
  const today = useToday();
  const entries = [
    ...mealStore.useRecordsBetween(startDate, endDate),
    ...waterStore.useRecordsBetween(startDate, endDate),
    ...weightStore.useRecordsBetween(startDate, endDate),
    ...movementStore.useRecordsBetween(startDate, endDate),
    ...checkinStore.useRecordsBetween(startDate, endDate),
  ];
  // A dose skipped in advance would make its future date selectable, and so open to new entries.
  const doseLogs = doseLogStore.useRecords().filter((log) => log.takenAt || log.dueDate <= today);
  return new Set([...entries.map((entry) => entry.date), ...doseLogs.map(getDoseLogDate)]);
}
