import { sumWaterMl } from '@/features/hydration/utils/totals';
import { sumMovement } from '@/features/movement/utils/totals';
import { sumNutrients } from '@/features/nutrition/utils/meals';

/** Returns what was logged on `date`, by target name. Intake that was not logged is null. */
export function sumLoggedTotals({ date, meals, waterEntries, movementEntries }) {
  const isOnDate = (entry) => entry.date === date;
  const { kcal, proteinG } = sumNutrients(meals.filter(isOnDate));
  return {
    kcal,
    proteinG,
    waterMl: sumWaterMl(waterEntries.filter(isOnDate)) || null,
    moveMin: sumMovement(movementEntries.filter(isOnDate)).minutes,
  };
}
