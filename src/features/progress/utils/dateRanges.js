import { addDays, getEarliestDate, getTimestampDate } from '@/shared/utils/dates';

/** Returns the earliest date with a record, which an import can put before the profile was created. */
export function getFirstRecordDate(records) {
  const { profile, schedules, doseLogs } = records;
  return getEarliestDate([
    getTimestampDate(profile.createdAt),
    schedules[0]?.startDate,
    doseLogs[0]?.dueDate,
    ...listEntryLogs(records).map((entries) => entries[0]?.date),
  ]);
}

/** Returns the lists of `records` whose items have a `date`. */
export function listEntryLogs({ meals, waterEntries, weightEntries, movementEntries, checkins }) {
  return [meals, waterEntries, weightEntries, movementEntries, checkins];
}

/** Returns the `dayCount` days that end on `endDate`. */
export function getRangeEndingOn(endDate, dayCount) {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Keeps the `items` whose `date` is from `startDate` to `endDate` inclusive. */
export function filterByDateRange(items, { startDate, endDate }) {
  return items.filter(({ date }) => date >= startDate && date <= endDate);
}
