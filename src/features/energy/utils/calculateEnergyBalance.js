import { sumMovement } from '@/features/movement/utils/totals';
import { sumNutrients } from '@/features/nutrition/utils/meals';
import { calculateAge, calculateRestingKcal, EVERYDAY_ACTIVITY_FACTOR } from '@/features/profile/utils/body';
import { isCalorieGuidanceSuitable } from '@/features/profile/utils/defaultTargets';
import { roundToStep } from '@/shared/utils/numbers';

export const BALANCE_STEP_KCAL = 10;

/**
 * @typedef {object} EnergyBalance
 * @property {number | null} intakeKcal Null until a meal with calories is logged.
 * @property {number} restingKcal
 * @property {number} everydayKcal Used by ordinary activity, beyond `restingKcal`.
 * @property {number} movementKcal
 * @property {number | null} balanceKcal Intake less the other three, to the nearest 10.
 */

/** @returns {EnergyBalance | null} Null when the user must not be shown an energy balance. */
export function calculateEnergyBalance({ profile, weightKg, date, meals, movementEntries }) {
  if (!isCalorieGuidanceSuitable({ profile, weightKg, date })) return null;

  const { sex, heightCm, birthYear } = profile;
  const intakeKcal = sumNutrients(meals).kcal;
  const restingKcal = calculateRestingKcal({ sex, weightKg, heightCm, age: calculateAge(birthYear, date) });
  const everydayKcal = restingKcal * EVERYDAY_ACTIVITY_FACTOR - restingKcal;
  const movementKcal = sumMovement(movementEntries).kcal;
  const usedKcal = restingKcal + everydayKcal + movementKcal;
  const balanceKcal = intakeKcal === null ? null : roundToStep(intakeKcal - usedKcal, BALANCE_STEP_KCAL);
  return { intakeKcal, restingKcal, everydayKcal, movementKcal, balanceKcal };
}
