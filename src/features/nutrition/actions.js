import { getLocalTime } from '@/shared/utils/dates';
import { createEntryTimeOn } from '@/shared/utils/entryTime';
import { createId } from '@/shared/utils/ids';
import { removeWithUndo, saveFormRecord, saveWithUndo } from '@/shared/utils/writes';

import { favouriteMealStore, mealStore } from './store';
import { getFavouriteChange, invertFavouriteChange } from './utils/favourites';
import { getMealSlotAt } from './utils/meals';

export function addMealEntry(entry) {
  return saveWithUndo({ store: mealStore, record: entry, message: `${entry.name} added` });
}

/** Logs a favourite or recent `meal` again, on `date` at the current time of day. */
export function repeatMeal({ meal, date }) {
  const now = new Date();
  const slot = getMealSlotAt(getLocalTime(now));
  return addMealEntry({ ...meal, id: createId(), ...createEntryTimeOn(date, now), slot });
}

export async function saveMealEntry({ originalRecord, record, isFavourite }) {
  const favourites = favouriteMealStore.getRecords();
  const favouriteChange = getFavouriteChange({
    favourites,
    originalName: originalRecord?.name,
    meal: record,
    isFavourite,
  });

  async function undoFavouriteChange() {
    if (!favouriteChange) return;
    await favouriteMealStore.changeRecords(() => invertFavouriteChange(favouriteChange, favourites));
  }

  if (favouriteChange) await favouriteMealStore.changeRecords(() => favouriteChange);
  try {
    await saveFormRecord({
      store: mealStore,
      originalRecord,
      record,
      message: 'Meal updated',
      undoRelatedChange: undoFavouriteChange,
    });
  } catch (error) {
    // The form reports that nothing was saved.
    await undoFavouriteChange().catch(console.error);
    throw error;
  }
}

export function deleteMealEntry(entry) {
  return removeWithUndo({ store: mealStore, record: entry, message: 'Meal deleted' });
}

export function deleteFavouriteMeal(favourite) {
  return removeWithUndo({ store: favouriteMealStore, record: favourite, message: 'Favourite removed' });
}
