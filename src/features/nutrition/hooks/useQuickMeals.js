import { useToday } from '@/shared/hooks/useNow';
import { addDays } from '@/shared/utils/dates';

import { favouriteMealStore, mealStore } from '../store';
import { listRecentMeals } from '../utils/favourites';

const RECENT_DAY_COUNT = 14;

/** Returns the meals that can be added again in one tap. */
export function useQuickMeals() {
  const today = useToday();
  const favourites = favouriteMealStore.useRecords();
  const meals = mealStore.useRecordsBetween(addDays(today, -RECENT_DAY_COUNT), today);
  return { favourites, recentMeals: listRecentMeals({ meals, favourites }) };
}
