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

export function formatProtein(proteinG) {
  return proteinG === null ? null : `${formatNumber(proteinG, 1)} g protein`;
}
