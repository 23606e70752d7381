import * as v from 'valibot';

import { WEEKDAYS } from '@/shared/utils/dates';
import {
  allowNull,
  createRangeSchema,
  dateSchema,
  idSchema,
  timeSchema,
  timestampSchema,
} from '@/storage/fieldSchemas';

import { FOOD_DELAY_MINUTES_LIMITS } from './constants/routines';

/**
 * Schedules never overlap. An edit ends one and starts another, so earlier dates keep theirs.
 *
 * @typedef {object} MedicationSchedule
 * @property {string} id
 * @property {string | null} name
 * @property {'injection' | 'pill'} form
 * @property {'weekly' | 'daily'} frequency
 * @property {number | null} weekday Null for a daily schedule.
 * @property {string} time
 * @property {string} startDate Inclusive.
 * @property {string | null} endDate Inclusive, and null while the schedule is active. It precedes
 *   `startDate` when the schedule was paused before it began.
 * @property {string | null} doseStrength Text as the user typed it. The app never interprets it.
 * @property {number | null} foodDelayMinutes
 */
export const medicationScheduleSchema = v.pipe(
  v.object({
    id: idSchema,
    name: allowNull(v.string()),
    form: v.picklist(['injection', 'pill']),
    frequency: v.picklist(['weekly', 'daily']),
    weekday: allowNull(v.picklist(WEEKDAYS)),
    time: timeSchema,
    startDate: dateSchema,
    endDate: allowNull(dateSchema),
    doseStrength: allowNull(v.string()),
    foodDelayMinutes: allowNull(createRangeSchema(FOOD_DELAY_MINUTES_LIMITS)),
  }),
  v.check(
    ({ frequency, form, weekday }) => frequency === 'daily' || (form === 'injection' && weekday !== null),
    'Expected a weekly schedule to be an injection with a weekday',
  ),
);

/**
 * A log belongs to the occurrence with the same `dueDate`, whatever its schedule, so no schedule edit
 * makes a logged dose due again.
 *
 * @typedef {object} DoseLog
 * @property {string} id `dueDate` for a scheduled dose, so that logging it twice stores one log.
 * @property {string | null} scheduleId Null for an unscheduled or imported dose.
 * @property {string} dueDate For an unscheduled or imported dose, the date it was taken.
 * @property {string | null} dueAt
 * @property {'taken' | 'skipped'} status
 * @property {string | null} takenAt Null when skipped.
 * @property {string | null} medicationName
 * @property {string | null} doseStrength
 * @property {string | null} site A value of INJECTION_SITE_OPTIONS, or imported text.
 * @property {string | null} note
 */
export const doseLogSchema = v.pipe(
  v.object({
    id: idSchema,
    scheduleId: allowNull(idSchema),
    dueDate: dateSchema,
    dueAt: allowNull(timestampSchema),
    status: v.picklist(['taken', 'skipped']),
    takenAt: allowNull(timestampSchema),
    medicationName: allowNull(v.string()),
    doseStrength: allowNull(v.string()),
    site: allowNull(v.string()),
    note: allowNull(v.string()),
  }),
  v.check(
    (log) => (log.status === 'taken') === (log.takenAt !== null),
    'Expected takenAt exactly when status is taken',
  ),
);
