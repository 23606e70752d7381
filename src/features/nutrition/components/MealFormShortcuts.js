import { useFormContext } from 'react-hook-form';

import { useServices } from '@/services/ServicesProvider';
import { useFinishForm } from '@/shared/forms';

import { addMealEntry } from '../actions';
import { QuickMealChips } from './QuickMealChips';
import { useQuickMeals } from '../hooks/useQuickMeals';
import { hasTypedText } from '../utils/mealForm';

/** Logs a favourite or recent meal with the form's slot, date and time, and closes the form. */
export function MealFormShortcuts({ getEntryFields }) {
  const { dialog } = useServices();
  const { getValues } = useFormContext();
  const finishForm = useFinishForm();
  const { favourites, recentMeals } = useQuickMeals();

  async function logMeal(meal) {
    const values = getValues();
    const confirmation = {
      title: `Add ${meal.name} instead?`,
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Add instead',
      cancelLabel: 'Keep editing',
    };
    if (hasTypedText(values) && !(await dialog.confirm(confirmation))) return false;

    return addMealEntry({ ...meal, ...getEntryFields(values.dateTime), slot: values.slot });
  }

  return (
    <QuickMealChips
      favourites={favourites}
      recentMeals={recentMeals}
      onSelect={(meal) => finishForm(() => logMeal(meal))}
    />
  );
}
