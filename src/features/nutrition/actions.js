import { getLocalTime } from '@/shared/utils/dates';
import { createEntryTimeOn } from '@/shared/utils/entryTime';
import { createId } from '@/shared/utils/ids';
import { removeWithUndo, saveFormRecord, saveWithUndo } from '@/shared/utils/writes';

import { favouriteMealStore, mealStore } from './store';
import { getFavouriteChange } from './utils/favourites';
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
  const favouriteChange = getFavouriteChange({
    favourites: favouriteMealStore.getRecords(),
    originalName: originalRecord?.name,
    meal: record,
    isFavourite,
  });
  if (favouriteChange) await favouriteMealStore.changeRecords(() => favouriteChange);
  await saveFormRecord({ store: mealStore, originalRecord, record, message: 'Meal updated' });
}

export function deleteMealEntry(entry) {
  return removeWithUndo({ store: mealStore, record: entry, message: 'Meal deleted' });
}

export function deleteFavouriteMeal(favourite) {
  return removeWithUndo({ store: favouriteMealStore, record: favourite, message: 'Favourite removed' });
}
