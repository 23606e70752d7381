import { getDoseLogDate } from '@/features/medication/utils/doseLogs';
import { groupBy, sumBy } from '@/shared/utils/arrays';

import { DAILY_TOTAL_NAME } from './parsing/meals';

/**
 * @typedef {object} ImportPlan
 * @property {Record<string, object[]>} newRecords By store name, oldest first.
 * @property {number} newCount
 * @property {number} foundCount The file's records, new or not.
 * @property {{ startDate: string, endDate: string } | null} dateRange Of the file's records.
 * @property {number} skippedDoseCount The file's doses on dates where the user logged a skipped dose.
 * @property {import('@/features/weight/schema').WeightEntry | null} startWeightEntry The one to offer.
 */

function getRecordDate(record) {
  return record.date ?? record.dueDate;
}

/** A dose log has two dates: when it was due, and when it was taken. */
function listRecordDates(record) {
  return record.date ? [record.date] : [record.dueDate, getDoseLogDate(record)];
}

function isSameMeal(first, second) {
  if (first.name === DAILY_TOTAL_NAME || second.name === DAILY_TOTAL_NAME) return true;
  const hasSameName = first.name?.toLowerCase() === second.name?.toLowerCase();
  const hasSameKcal = first.kcal !== null && first.kcal === second.kcal;
  return first.slot === second.slot && (hasSameName || hasSameKcal);
}

function isSameCheckin(first, second) {
  const hasSharedSymptom = first.symptoms.some(({ name }) =>
    second.symptoms.some((symptom) => symptom.name === name),
  );
  return hasSharedSymptom || (first.note !== null && first.note === second.note);
}

/**
 * A record is not new if its id is stored, or if a record from elsewhere on its date describes the same
 * event. Without `isSameEvent`, any record on that date does.
 */
function removeDuplicates(fileRecords, storedRecords, isSameEvent = () => true) {
  const fileIds = new Set(fileRecords.map((record) => record.id));
  const storedIds = new Set(storedRecords.map((record) => record.id));
  const candidatesByDate = groupBy(
    storedRecords
      .filter((record) => !fileIds.has(record.id))
      .flatMap((record) => listRecordDates(record).map((date) => ({ date, record }))),
    (candidate) => candidate.date,
  );

  function isDuplicate(record) {
    const candidates = candidatesByDate.get(getRecordDate(record)) ?? [];
    return storedIds.has(record.id) || candidates.some((candidate) => isSameEvent(candidate.record, record));
  }
  return fileRecords.filter((record) => !isDuplicate(record));
}

/** Returns the records of `parsedFile` that `snapshot` lacks, by store name. */
export function selectNewRecords(parsedFile, snapshot) {
  return {
    weightEntries: removeDuplicates(parsedFile.weightEntries, snapshot.weightEntries),
    mealEntries: removeDuplicates(parsedFile.mealEntries, snapshot.mealEntries, isSameMeal),
    doseLogs: removeDuplicates(parsedFile.doseLogs, snapshot.doseLogs),
    moodCheckins: removeDuplicates(parsedFile.moodCheckins, snapshot.moodCheckins, isSameCheckin),
  };
}

export function countRecords(recordsByStoreName) {
  return sumBy(Object.values(recordsByStoreName), (records) => records.length);
}

function getDateRange(recordLists) {
  const dates = recordLists
    .filter((records) => records.length > 0)
    .flatMap((records) => [records[0], records.at(-1)].map(getRecordDate))
    .sort();
  return dates.length > 0 ? { startDate: dates[0], endDate: dates.at(-1) } : null;
}

/** Offers the file's first weight, unless a stored weight precedes or replaces it, or nothing would change. */
function findStartWeightEntry({ fileEntries: [fileEntry], storedEntries: [storedEntry], startWeightKg }) {
  if (!fileEntry || fileEntry.kg === startWeightKg) return null;
  const isEarliest = !storedEntry || fileEntry.date < storedEntry.date;
  const isAlreadyStored = fileEntry.date === storedEntry?.date && fileEntry.kg === storedEntry.kg;
  return isEarliest || isAlreadyStored ? fileEntry : null;
}

/**
 * Compares a file with what is stored. Stored records always win.
 *
 * @param {object} options
 * @param {import('./parseImportFile').ParsedFile} options.parsedFile
 * @param {import('@/storage/snapshots').Snapshot} options.snapshot
 * @returns {ImportPlan}
 */
export function planImport({ parsedFile, snapshot, startWeightKg }) {
  const newRecords = selectNewRecords(parsedFile, snapshot);
  const fileRecordLists = Object.keys(newRecords).map((storeName) => parsedFile[storeName]);
  const skippedDates = new Set(
    snapshot.doseLogs.filter((log) => log.status === 'skipped').map((log) => log.dueDate),
  );
  return {
    newRecords,
    newCount: countRecords(newRecords),
    foundCount: sumBy(fileRecordLists, (records) => records.length),
    dateRange: getDateRange(fileRecordLists),
    skippedDoseCount: parsedFile.doseLogs.filter((log) => skippedDates.has(log.dueDate)).length,
    startWeightEntry: findStartWeightEntry({
      fileEntries: parsedFile.weightEntries,
      storedEntries: snapshot.weightEntries,
      startWeightKg,
    }),
  };
}
