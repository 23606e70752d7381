import {
  MACRO_GRAMS_LIMITS,
  MEAL_KCAL_LIMITS,
  MEAL_SLOT_OPTIONS,
} from '@/features/nutrition/constants/meals';
import { getMealSlotAt } from '@/features/nutrition/utils/meals';
import { getTimestampTime } from '@/shared/utils/dates';
import { formatNumber } from '@/shared/utils/format';
import { isInRange, roundToDigits } from '@/shared/utils/numbers';

import { CellError, createNameLookup, getCell, quoteCell } from './cells';
import { NUTRIENT_FIELDS } from './layout';
import { readNumber } from './numberCells';
import { createContentId } from './recordIds';
import { readTimestamp } from './rowTime';
import { MEAL_SLOT_ALIASES } from '../../constants/columns';

export const DAILY_TOTAL_NAME = 'Daily total';

const MACRO_FORMAT = {
  limits: MACRO_GRAMS_LIMITS,
  unit: 'g',
  unitPattern: /(\d)\s?(g|grams)$/i,
  fractionDigits: 1,
};
const NUTRIENT_FORMATS = {
  kcal: {
    label: 'Calories',
    limits: MEAL_KCAL_LIMITS,
    unit: 'kcal',
    unitPattern: /(\d)\s?(k?cals?|calories)$/i,
    fractionDigits: 0,
  },
  proteinG: { label: 'Protein', ...MACRO_FORMAT },
  carbsG: { label: 'Carbs', ...MACRO_FORMAT },
  fatG: { label: 'Fat', ...MACRO_FORMAT },
};

const DEFAULT_TIME_BY_SLOT = { breakfast: '08:00', lunch: '12:30', snack: '15:30', dinner: '18:30' };
const UNGROUPED_PATTERN = /^uncategori[sz]ed$/i;
const TOTAL_PATTERN = /^((daily|day|grand) )?totals?:?$/i;
/** Lose It lists calories burned among the food. */
const EXERCISE_PATTERN = /^exercise$/i;

const findSlot = createNameLookup({ aliases: MEAL_SLOT_ALIASES, options: MEAL_SLOT_OPTIONS });

function readNutrient(row, field, decimalSeparators) {
  const cell = getCell(row, field);
  if (!cell) return null;

  const { label, limits, unit, unitPattern, fractionDigits } = NUTRIENT_FORMATS[field];
  const amount = readNumber(cell.replace(unitPattern, '$1'), { label, limits, decimalSeparators });
  if (!isInRange(amount, limits)) {
    throw new CellError(
      `${label} ${quoteCell(cell)} must be between ${limits.min} and ${formatNumber(limits.max)} ${unit}.`,
    );
  }
  return roundToDigits(amount, fractionDigits);
}

/** A table of doses or weights has one row for a day, so its nutrients are that day's total. */
function hasDailyTotals({ indexByField, weightColumns }) {
  const hasMealNames = 'meal' in indexByField || 'foodName' in indexByField;
  return !hasMealNames && ('dose' in indexByField || weightColumns.length > 0);
}

/** Returns the row's meal entry in a list, which is empty if it has none. */
export function readMealEntries(row, { date, timeText, now, decimalSeparators }) {
  const mealText = getCell(row, 'meal').replace(UNGROUPED_PATTERN, '');
  if (EXERCISE_PATTERN.test(mealText)) return [];

  const foodName = getCell(row, 'foodName');
  const amounts = NUTRIENT_FIELDS.map((field) => readNutrient(row, field, decimalSeparators));
  if (!foodName && !amounts.some((amount) => amount > 0)) return [];

  const namedSlot = findSlot(mealText);
  const at = readTimestamp({ date, timeText, now, defaultTime: DEFAULT_TIME_BY_SLOT[namedSlot ?? 'snack'] });
  const slot = namedSlot ?? (timeText && !mealText ? getMealSlotAt(getTimestampTime(at)) : 'snack');
  const customMealName = namedSlot ? '' : mealText;
  const isDailyTotal = hasDailyTotals(row.layout) || TOTAL_PATTERN.test(mealText || foodName);
  const name = isDailyTotal ? DAILY_TOTAL_NAME : foodName || customMealName || null;
  const [kcal, proteinG, carbsG, fatG] = amounts;
  const id = createContentId({ date, timeText, values: [slot, name, ...amounts] });
  return [{ id, at, date, slot, name, kcal, proteinG, carbsG, fatG }];
}

/** Drops the daily total of each day that also has single meals, which would otherwise count twice. */
export function removeRedundantTotals(entries) {
  const isDailyTotal = (entry) => entry.name === DAILY_TOTAL_NAME;
  const datesWithMeals = new Set(entries.filter((entry) => !isDailyTotal(entry)).map((entry) => entry.date));
  return entries.filter((entry) => !isDailyTotal(entry) || !datesWithMeals.has(entry.date));
}
