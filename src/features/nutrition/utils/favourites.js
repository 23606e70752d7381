const RECENT_MEAL_COUNT = 6;

function getFavouriteId(mealName) {
  return mealName?.toLowerCase();
}

export function findFavourite(favourites, mealName) {
  return favourites.find((favourite) => favourite.id === getFavouriteId(mealName));
}

/** @returns {import('../schema').FavouriteMeal} */
export function convertToFavourite({ name, kcal, proteinG, carbsG, fatG }) {
  return { id: getFavouriteId(name), name, kcal, proteinG, carbsG, fatG };
}

/**
 * Returns the change to `favourites` when the form saves `meal`, or null if there is none.
 * `originalName` is the name before the edit, and undefined for a new meal.
 */
export function getFavouriteChange({ favourites, originalName, meal, isFavourite }) {
  const originalFavourite = findFavourite(favourites, originalName);
  const namedFavourite = findFavourite(favourites, meal.name);

  if (!isFavourite) {
    const isSameFavourite = originalFavourite && originalFavourite === namedFavourite;
    return isSameFavourite ? { removedIds: [originalFavourite.id] } : null;
  }
  // The switch was already on, so the edit concerns one entry and not the favourite's amounts.
  if (originalFavourite && namedFavourite) return null;
  return { savedRecords: [convertToFavourite(meal)] };
}

/** Returns the change that undoes a result of getFavouriteChange. `favourites` are those from before it. */
export function invertFavouriteChange({ savedRecords = [], removedIds = [] }, favourites) {
  const changedIds = [...savedRecords.map(({ id }) => id), ...removedIds];
  return { savedRecords: favourites.filter(({ id }) => changedIds.includes(id)), removedIds: changedIds };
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
