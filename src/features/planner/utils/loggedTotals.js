import { sumWaterMl } from '@/features/hydration/utils/totals';
import { sumMovement } from '@/features/movement/utils/totals';
import { sumNutrients } from '@/features/nutrition/utils/meals';

/** Returns the totals of `date` by target name. Unlogged intake is null, and so is movement on an empty day. */
export function sumLoggedTotals({ date, meals, waterEntries, movementEntries }) {
  const isOnDate = (entry) => entry.date === date;
  const hasEntries = [meals, waterEntries, movementEntries].some((entries) => entries.some(isOnDate));
  const { kcal, proteinG } = sumNutrients(meals.filter(isOnDate));
  return {
    kcal,
    proteinG,
    waterMl: sumWaterMl(waterEntries.filter(isOnDate)) || null,
    moveMin: hasEntries ? sumMovement(movementEntries.filter(isOnDate)).minutes : null,
  };
}
