import { addDays, combineDateAndTime, getLocalDate, listDates } from '@/shared/utils/dates';
import { createEntryTime } from '@/shared/utils/entryTime';
import { createRandom } from '@/shared/utils/random';

import { createDailyLogRecords } from './dailyLogs';
import { createMealRecords } from './meals';
import { createMedicationRecords } from './medication';
import { createProfileRecords } from './profile';
import { createReminderRecords } from './reminders';
import { createWorkoutRecords } from './workouts';

const SEED = 2027;
const UUID_LENGTH = 36;

/** Each takes a DemoContext and returns records by store name. */
const RECORD_FACTORIES = [
  createProfileRecords,
  createMedicationRecords,
  createMealRecords,
  createDailyLogRecords,
  createReminderRecords,
  createWorkoutRecords,
];

/**
 * @typedef {object} DemoContext
 * @property {Date} now
 * @property {string[]} dates Oldest first, ending today.
 * @property {'weekly_injection' | 'daily_pill'} routine A weekly dose is due on Mondays.
 * @property {'metric' | 'imperial'} unit
 * @property {() => number} getRandom
 * @property {(probability: number) => boolean} isLogged Decides whether the user logged something.
 * @property {(date: string, time: string, fields: object) => object[]} createEntries Returns the
 *   entry in an array, or an empty array if its time is still to come.
 */

/**
 * Builds an invented history that depends only on its options. With `isEveryDayFull`, each day has
 * 4 meals, 8 drinks, a weight, a walk and a check-in.
 *
 * @returns {import('@/storage/snapshots').Snapshot}
 */
export function createDemoSnapshot({
  now,
  dayCount = 84,
  isEveryDayFull = false,
  routine = 'weekly_injection',
  unit = 'metric',
}) {
  const today = getLocalDate(now);
  const getRandom = createRandom(SEED);
  let entryCount = 0;

  function createEntries(date, time, fields) {
    const instant = combineDateAndTime(date, time);
    entryCount += 1;
    // As long as a real id, so that storage sizes are realistic.
    const id = String(entryCount).padStart(UUID_LENGTH, '0');
    return instant <= now ? [{ id, ...createEntryTime(instant), ...fields }] : [];
  }

  const context = {
    now,
    dates: listDates(addDays(today, 1 - dayCount), today),
    routine,
    unit,
    getRandom,
    isLogged: (probability) => isEveryDayFull || getRandom() < probability,
    createEntries,
  };
  const snapshot = {};
  for (const createRecords of RECORD_FACTORIES) {
    for (const [storeName, records] of Object.entries(createRecords(context))) {
      snapshot[storeName] = [...(snapshot[storeName] ?? []), ...records];
    }
  }
  return snapshot;
}
