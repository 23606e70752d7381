import {
  combineDateAndTime,
  createTimestamp,
  getLocalDate,
  getLocalTime,
  getTimestampDate,
  getTimestampTime,
} from './dates';

/** @typedef {{ date: string, time: string }} DateTimeInput The value of a form's date and time field. */

/** Returns the `at` and `date` fields of an entry that happened at `instant`. */
export function createEntryTime(instant) {
  return { at: createTimestamp(instant), date: getLocalDate(instant) };
}

/** Returns the `at` and `date` fields of a one-tap entry: the current time of day, on `date`. */
export function createEntryTimeOn(date, now) {
  return createEntryTime(date === getLocalDate(now) ? now : combineDateAndTime(date, getLocalTime(now)));
}

/**
 * Starts from `timestamp` when a record is edited, and otherwise from the current time on `date`.
 *
 * @returns {DateTimeInput}
 */
export function createDateTimeInput({ timestamp, date, now }) {
  if (timestamp) return { date: getTimestampDate(timestamp), time: getTimestampTime(timestamp) };
  return { date: date ?? getLocalDate(now), time: getLocalTime(now) };
}

/**
 * Returns the `at` and `date` fields for `input`. An unchanged input keeps `originalTimestamp`, so an
 * edit in another time zone does not move the entry.
 */
export function parseDateTimeInput({ date, time }, originalTimestamp) {
  if (originalTimestamp?.startsWith(`${date}T${time}`)) return { at: originalTimestamp, date };
  return createEntryTime(combineDateAndTime(date, time));
}
