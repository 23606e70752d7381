import { getDoseLogDate } from '@/features/medication/utils/doseLogs';

/** Returns the date of the entry or dose log that `records` adds to `previousRecords`, if it adds exactly one. */
export function findAddedDate(previousRecords, records) {
  if (records.length !== previousRecords.length + 1) return undefined;

  // Both lists are sorted, so the added record is at the first index where they differ.
  const addedRecord = records.find((record, index) => record.id !== previousRecords[index]?.id);
  return addedRecord.date ?? getDoseLogDate(addedRecord);
}
