import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// A date is `YYYY-MM-DD`, a time is `HH:mm`, and a timestamp is `YYYY-MM-DDTHH:mm:ss±HH:mm`.
// Dates compare correctly as strings. Timestamps do not, because their offsets can differ.

const DATE_FORMAT = 'YYYY-MM-DD';
const DATE_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH_DAYS = 28;

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;

/** Weekday numbers (0 is Sunday) in display order. Weeks start on Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function isCalendarDate(text) {
  if (!DATE_PATTERN.test(text)) return false;
  const dayOfMonth = getDayOfMonth(text);
  return dayOfMonth <= SHORTEST_MONTH_DAYS || new Date(text).getUTCDate() === dayOfMonth;
}

/** @param {Date} instant */
export function getLocalDate(instant) {
  return dayjs(instant).format(DATE_FORMAT);
}

/** @param {Date} instant */
export function getLocalTime(instant) {
  return dayjs(instant).format('HH:mm');
}

/** @param {Date} instant */
export function createTimestamp(instant) {
  return dayjs(instant).format('YYYY-MM-DDTHH:mm:ssZ');
}

/** @returns {Date} The instant of `time` on `date` in the device's time zone. */
export function combineDateAndTime(date, time) {
  return dayjs(`${date}T${time}`).toDate();
}

/** Returns the date at the place where `timestamp` was recorded, whatever the device's zone is now. */
export function getTimestampDate(timestamp) {
  return timestamp.slice(0, 10);
}

/** Returns the time at the place where `timestamp` was recorded. */
export function getTimestampTime(timestamp) {
  return timestamp.slice(11, 16);
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function countDaysBetween(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Takes instants or timestamps, and returns elapsed minutes with their fraction. */
export function countMinutesBetween(start, end) {
  return dayjs(end).diff(start, 'minute', true);
}

export function getDayOfMonth(date) {
  return Number(date.slice(-2));
}

export function getYear(date) {
  return dayjs.utc(date).year();
}

export function getWeekday(date) {
  return dayjs.utc(date).day();
}

export function getWeekStart(date) {
  return addDays(date, -WEEKDAYS.indexOf(getWeekday(date)));
}

/** Both dates are inclusive. */
export function listDates(startDate, endDate) {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}

/** Lists Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date) {
  const weekStart = getWeekStart(date);
  return listDates(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function getNextDateOnWeekday(date, weekday) {
  return addDays(date, (weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** Ignores null and undefined items. */
export function getEarliestDate(dates) {
  return dates.filter(Boolean).sort().at(0);
}

/** Ignores null and undefined items. */
export function getLatestDate(dates) {
  return dates.filter(Boolean).sort().at(-1);
}
