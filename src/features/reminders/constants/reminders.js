/** There is one medication schedule at a time, so there is at most one reminder for it. */
export const MEDICATION_REMINDER_ID = 'medication';

export const REMINDER_LABEL_MAX_LENGTH = 40;
export const MAX_TIME_COUNT = 12;
