import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useFinishForm } from '@/shared/forms';

import { addMealEntry } from '../actions';
import { QuickMealChips } from './QuickMealChips';
import { useQuickMeals } from '../hooks/useQuickMeals';

/** Logs a favourite or recent meal with the form's slot, date and time, and closes the form. */
export function MealFormShortcuts({ getEntryFields }) {
  const { getValues } = useFormContext();
  const finishForm = useFinishForm();
  const { favourites, recentMeals } = useQuickMeals();

  function logMeal(meal) {
    // The keyboard would cover the toast of a failed save.
    Keyboard.dismiss();
    const { slot, dateTime } = getValues();
    finishForm(() => addMealEntry({ ...meal, ...getEntryFields(dateTime), slot }));
  }

  return <QuickMealChips favourites={favourites} recentMeals={recentMeals} onSelect={logMeal} />;
}
