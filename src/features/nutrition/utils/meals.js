import { sumBy } from '@/shared/utils/arrays';
import { formatNumber } from '@/shared/utils/format';

/** Each slot lasts until the next one starts. */
const SLOT_START_TIMES = [
  { startTime: '00:00', slot: 'snack' },
  { startTime: '04:00', slot: 'breakfast' },
  { startTime: '11:00', slot: 'lunch' },
  { startTime: '15:00', slot: 'snack' },
  { startTime: '17:00', slot: 'dinner' },
  { startTime: '21:30', slot: 'snack' },
];

const RECENT_MEAL_COUNT = 6;

export function getMealSlotAt(time) {
  return SLOT_START_TIMES.findLast(({ startTime }) => startTime <= time).slot;
}

/**
 * A total is null when no meal states that nutrient.
 *
 * @returns {import('../schema').Nutrients}
 */
export function sumNutrients(meals) {
  const sumNutrient = (name) =>
    meals.some((meal) => meal[name] !== null) ? sumBy(meals, (meal) => meal[name]) : null;
  return {
    kcal: sumNutrient('kcal'),
    proteinG: sumNutrient('proteinG'),
    carbsG: sumNutrient('carbsG'),
    fatG: sumNutrient('fatG'),
  };
}

export function getFavouriteId(mealName) {
  return mealName?.toLowerCase();
}

/** @returns {import('../schema').FavouriteMeal} */
export function convertToFavourite({ name, kcal, proteinG, carbsG, fatG }) {
  return { id: getFavouriteId(name), name, kcal, proteinG, carbsG, fatG };
}

/** Lists the latest named meals that are not favourites, newest first, one per name. */
export function listRecentMeals({ meals, favourites }) {
  const usedIds = new Set(favourites.map((favourite) => favourite.id));
  const recentMeals = [];
  for (const meal of meals.toReversed().map(convertToFavourite)) {
    if (meal.name && !usedIds.has(meal.id)) recentMeals.push(meal);
    usedIds.add(meal.id);
  }
  return recentMeals.slice(0, RECENT_MEAL_COUNT);
}

export function formatProtein(proteinG) {
  return proteinG === null ? null : `${formatNumber(proteinG, 1)} g protein`;
}
