import {
  DOSE_NOTE_MAX_LENGTH,
  DOSE_STRENGTH_MAX_LENGTH,
  MEDICATION_NAME_MAX_LENGTH,
} from '@/features/medication/constants/routines';
import { MEAL_NAME_MAX_LENGTH } from '@/features/nutrition/constants/meals';
import { CHECKIN_NOTE_MAX_LENGTH } from '@/features/wellbeing/constants/options';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** An earlier date is a typing error, or a placeholder such as 1970-01-01. */
export const EARLIEST_YEAR = 1980;

/** A month of one store is one stored value, and Android cannot read a value over 2 MB. */
export const MAX_RECORDS_PER_DAY = 200;

/** The forms' limits, so that an imported record can be edited and saved. */
export const MAX_TEXT_LENGTHS = {
  mealEntries: { name: MEAL_NAME_MAX_LENGTH },
  doseLogs: {
    medicationName: MEDICATION_NAME_MAX_LENGTH,
    doseStrength: DOSE_STRENGTH_MAX_LENGTH,
    site: MEDICATION_NAME_MAX_LENGTH,
    note: DOSE_NOTE_MAX_LENGTH,
  },
  moodCheckins: { note: CHECKIN_NOTE_MAX_LENGTH },
};
