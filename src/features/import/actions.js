import { doseLogStore } from '@/features/medication/store';
import { mealStore } from '@/features/nutrition/store';
import { updateProfile } from '@/features/profile/actions';
import { weightStore } from '@/features/weight/store';
import { checkinStore } from '@/features/wellbeing/store';
import { readSnapshot } from '@/storage';

import { countRecords, selectNewRecords } from './utils/planImport';
import { yieldToEventLoop } from './utils/steps';

const RECORDS_PER_WRITE = 500;

const STORE_BY_NAME = {
  weightEntries: weightStore,
  mealEntries: mealStore,
  doseLogs: doseLogStore,
  moodCheckins: checkinStore,
};

/**
 * Stores the records of `parsedFile` that are new at this moment, not at the time of the preview. After
 * a failure, the same call therefore completes the import and adds nothing twice.
 *
 * @param {object} options
 * @param {import('./utils/parseImportFile').ParsedFile} options.parsedFile
 * @param {number | null} options.startWeightKg Null keeps the profile's.
 * @param {(progress: number) => void} options.onProgress Receives 0 to 1.
 */
export async function saveImport({ parsedFile, startWeightKg, onProgress }) {
  const newRecords = selectNewRecords(parsedFile, await readSnapshot());
  let savedCount = 0;
  for (const [storeName, records] of Object.entries(newRecords)) {
    for (let index = 0; index < records.length; index += RECORDS_PER_WRITE) {
      const savedRecords = records.slice(index, index + RECORDS_PER_WRITE);
      await STORE_BY_NAME[storeName].changeRecords(() => ({ savedRecords }));
      savedCount += savedRecords.length;
      onProgress(savedCount / countRecords(newRecords));
      await yieldToEventLoop();
    }
  }
  if (startWeightKg !== null) await updateProfile({ startWeightKg });
}
