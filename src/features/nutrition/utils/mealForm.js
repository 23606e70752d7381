import * as yup from 'yup';

import { createNumberRule, createTextRule } from '@/shared/forms';
import { formatNumberInput } from '@/shared/utils/numbers';

import { getMealSlotAt } from './meals';
import { MACRO_GRAMS_LIMITS, MEAL_KCAL_LIMITS, MEAL_NAME_MAX_LENGTH } from '../constants/meals';

const createMacroRule = (noun) =>
  createNumberRule({ noun, limits: MACRO_GRAMS_LIMITS, unit: 'g', isOptional: true });

export const mealFormSchema = yup.object({
  name: createTextRule({ maxLength: MEAL_NAME_MAX_LENGTH })
    .when(['kcal', 'proteinG', 'carbsG', 'fatG'], {
      is: (...amounts) => amounts.every((amount) => amount === null),
      then: (rule) => rule.required('Enter a name or at least one amount.'),
    })
    .when('isFavourite', { is: true, then: (rule) => rule.required('Give your favourite a name.') }),
  kcal: createNumberRule({
    noun: 'calories',
    limits: MEAL_KCAL_LIMITS,
    unit: 'kcal',
    isInteger: true,
    isOptional: true,
  }),
  proteinG: createMacroRule('protein'),
  carbsG: createMacroRule('carbs'),
  fatG: createMacroRule('fat'),
});

export function createMealFormValues({ entry, dateTime, isFavourite }) {
  return {
    name: entry?.name ?? '',
    slot: entry?.slot ?? getMealSlotAt(dateTime.time),
    kcal: formatNumberInput(entry?.kcal),
    proteinG: formatNumberInput(entry?.proteinG),
    carbsG: formatNumberInput(entry?.carbsG),
    fatG: formatNumberInput(entry?.fatG),
    dateTime,
    isFavourite,
  };
}

export function hasTypedText({ name, kcal, proteinG, carbsG, fatG }) {
  return [name, kcal, proteinG, carbsG, fatG].some((text) => text.trim() !== '');
}
