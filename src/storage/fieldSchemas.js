import * as v from 'valibot';

import { getTimestampDate, isCalendarDate } from '@/shared/utils/dates';

const LOCAL_TIMESTAMP_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d[+-](0\d|1[0-4]):[0-5]\d$/;

export const idSchema = v.pipe(v.string(), v.nonEmpty());

/** `YYYY-MM-DD` */
export const dateSchema = v.pipe(v.string(), v.check(isCalendarDate));

/** `HH:mm` */
export const timeSchema = v.pipe(v.string(), v.isoTime());

/** Local time with its UTC offset, such as `2027-01-11T21:00:00-05:00`. */
export const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => LOCAL_TIMESTAMP_PATTERN.test(text) && isCalendarDate(getTimestampDate(text))),
);

/**
 * @typedef {object} Entry
 * @property {string} id
 * @property {string} at When it happened, with the UTC offset of the place where it was logged.
 * @property {string} date The local date of `at`.
 */
export const entryFields = { id: idSchema, at: timestampSchema, date: dateSchema };

export function createRangeSchema({ min, max }) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

/** Accepts the `value` of any of `options`. */
export function createOptionSchema(options) {
  return v.picklist(options.map((option) => option.value));
}

/** Accepts null, and reads a missing field as null. */
export function allowNull(schema) {
  return v.nullish(schema, null);
}
