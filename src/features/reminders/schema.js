import * as v from 'valibot';

import { WEEKDAYS } from '@/shared/utils/dates';
import { allowNull, createOptionSchema, idSchema, timeSchema } from '@/storage/fieldSchemas';

import { KIND_OPTIONS } from './constants/kinds';
import { MAX_TIME_COUNT, MEDICATION_REMINDER_ID } from './constants/reminders';
import { areItemsUnique } from './utils/reminders';

/**
 * A medication reminder stores no times or weekdays: it follows the medication schedule. Notification
 * ids are derived from the record, so they are not stored either.
 *
 * @typedef {object} Reminder
 * @property {string} id
 * @property {'medication' | 'water' | 'meal' | 'movement' | 'wellbeing'} kind
 * @property {string[]} times
 * @property {number[]} weekdays
 * @property {string | null} label Replaces the notification's default title.
 * @property {boolean} enabled
 */
export const reminderSchema = v.pipe(
  v.object({
    id: idSchema,
    kind: createOptionSchema(KIND_OPTIONS),
    times: v.pipe(v.array(timeSchema), v.maxLength(MAX_TIME_COUNT), v.check(areItemsUnique)),
    weekdays: v.pipe(v.array(v.picklist(WEEKDAYS)), v.check(areItemsUnique)),
    label: allowNull(v.string()),
    enabled: v.boolean(),
  }),
  v.check(
    ({ id, kind }) => (kind === 'medication') === (id === MEDICATION_REMINDER_ID),
    `Expected id "${MEDICATION_REMINDER_ID}" exactly when kind is medication`,
  ),
  v.check(
    ({ kind, times, weekdays }) => kind === 'medication' || (times.length > 0 && weekdays.length > 0),
    'Expected times and weekdays unless kind is medication',
  ),
);
