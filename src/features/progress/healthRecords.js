import { waterStore } from '@/features/hydration/store';
import { doseLogStore, scheduleStore } from '@/features/medication/store';
import { movementStore } from '@/features/movement/store';
import { mealStore } from '@/features/nutrition/store';
import { profileStore } from '@/features/profile/store';
import { weightStore } from '@/features/weight/store';
import { checkinStore } from '@/features/wellbeing/store';

/**
 * Everything that summaries are derived from. Each list is oldest first.
 *
 * @typedef {object} HealthRecords
 * @property {import('@/features/profile/schema').Profile} profile
 * @property {import('@/features/medication/schema').MedicationSchedule[]} schedules
 * @property {import('@/features/medication/schema').DoseLog[]} doseLogs
 * @property {import('@/features/nutrition/schema').MealEntry[]} meals
 * @property {import('@/features/hydration/schema').WaterEntry[]} waterEntries
 * @property {import('@/features/weight/schema').WeightEntry[]} weightEntries
 * @property {import('@/features/movement/schema').MovementEntry[]} movementEntries
 * @property {import('@/features/wellbeing/schema').MoodCheckin[]} checkins
 */

/** @returns {HealthRecords} */
export function getHealthRecords() {
  return {
    profile: profileStore.getValue(),
    schedules: scheduleStore.getRecords(),
    doseLogs: doseLogStore.getRecords(),
    meals: mealStore.getRecords(),
    waterEntries: waterStore.getRecords(),
    weightEntries: weightStore.getRecords(),
    movementEntries: movementStore.getRecords(),
    checkins: checkinStore.getRecords(),
  };
}
