import { calculateEnergyBalance } from '@/features/energy/utils/calculateEnergyBalance';
import { sumWaterMl } from '@/features/hydration/utils/totals';
import { sumMovement } from '@/features/movement/utils/totals';
import { sumNutrients } from '@/features/nutrition/utils/meals';
import { getWeightKgOn } from '@/features/weight/utils/weights';
import { averageBy, groupBy } from '@/shared/utils/arrays';
import { listDates } from '@/shared/utils/dates';

import { filterByDateRange } from './dateRanges';

/**
 * A value is null when the day has no entry that states it.
 *
 * @typedef {object} DayTotals
 * @property {string} date
 * @property {boolean} isLogged The day has a meal, drink, weight, movement entry or check-in.
 * @property {number | null} kcal
 * @property {number | null} proteinG
 * @property {number | null} waterMl
 * @property {number | null} moveMin 0 on a logged day without movement, since nobody logs a rest day.
 * @property {number | null} balanceKcal Also null when calorie guidance is unsuitable.
 * @property {number | null} mood The mean of the day's check-ins.
 * @property {number | null} energy The mean of the day's check-ins.
 * @property {import('@/features/wellbeing/schema').Symptom[] | null} symptoms Null without a check-in.
 * @property {number} strengthSessionCount
 */

function calculateDayTotals({
  profile,
  weightKg,
  hasWeighIn,
  date,
  meals,
  waterEntries,
  movementEntries,
  checkins,
}) {
  const isLogged =
    hasWeighIn || [meals, waterEntries, movementEntries, checkins].some((entries) => entries.length > 0);
  const { kcal, proteinG } = sumNutrients(meals);
  const balance = calculateEnergyBalance({ profile, weightKg, date, meals, movementEntries });
  return {
    date,
    isLogged,
    kcal,
    proteinG,
    waterMl: waterEntries.length > 0 ? sumWaterMl(waterEntries) : null,
    moveMin: isLogged ? sumMovement(movementEntries).minutes : null,
    balanceKcal: balance?.balanceKcal ?? null,
    mood: averageBy(checkins, (checkin) => checkin.mood),
    energy: averageBy(checkins, (checkin) => checkin.energy),
    symptoms: checkins.length > 0 ? checkins.flatMap((checkin) => checkin.symptoms) : null,
    strengthSessionCount: movementEntries.filter((entry) => entry.type === 'strength').length,
  };
}

/**
 * @param {import('../healthRecords').HealthRecords} records
 * @returns {DayTotals[]} One item for each date from `startDate` to `endDate` inclusive.
 */
export function listDailyTotals(records, { startDate, endDate }) {
  const { profile, weightEntries } = records;
  const groupByDate = (entries) =>
    groupBy(filterByDateRange(entries, { startDate, endDate }), (entry) => entry.date);
  const mealsByDate = groupByDate(records.meals);
  const waterByDate = groupByDate(records.waterEntries);
  const weightsByDate = groupByDate(weightEntries);
  const movementByDate = groupByDate(records.movementEntries);
  const checkinsByDate = groupByDate(records.checkins);

  return listDates(startDate, endDate).map((date) =>
    calculateDayTotals({
      profile,
      date,
      weightKg: getWeightKgOn({ weightEntries, profile, date }),
      hasWeighIn: weightsByDate.has(date),
      meals: mealsByDate.get(date) ?? [],
      waterEntries: waterByDate.get(date) ?? [],
      movementEntries: movementByDate.get(date) ?? [],
      checkins: checkinsByDate.get(date) ?? [],
    }),
  );
}

/**
 * Averages each value, unrounded, over the `days` that have it, or returns null for it. The totals of
 * `today` are still growing, so they are left out. Its mood and energy ratings count.
 */
export function averageDailyTotals(days, today) {
  const finishedDays = days.filter((day) => day.date < today);
  return {
    kcal: averageBy(finishedDays, (day) => day.kcal),
    proteinG: averageBy(finishedDays, (day) => day.proteinG),
    waterMl: averageBy(finishedDays, (day) => day.waterMl),
    moveMin: averageBy(finishedDays, (day) => day.moveMin),
    balanceKcal: averageBy(finishedDays, (day) => day.balanceKcal),
    mood: averageBy(days, (day) => day.mood),
    energy: averageBy(days, (day) => day.energy),
  };
}
