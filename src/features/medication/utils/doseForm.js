import * as yup from 'yup';

import { createTextRule } from '@/shared/forms';
import { addDays, countMinutesBetween, getLocalDate } from '@/shared/utils/dates';
import { createDateTimeInput, parseDateTimeInput } from '@/shared/utils/entryTime';
import { joinDetails } from '@/shared/utils/format';

import { getDoseOutlook } from './doseOutlook';
import { isOccurrenceLogged, listDoseOccurrences } from './occurrences';
import { findScheduleOn } from './schedules';
import { DOSE_NOTE_MAX_LENGTH, DOSE_STRENGTH_MAX_LENGTH } from '../constants/routines';

// In this module `doseLogs` excludes the log being edited, so that its own dose counts as unlogged.

const CHOICE_RANGE_DAYS = 28;

/** The value of the form's `dueDate` field for a dose outside the schedule. */
export const UNSCHEDULED = 'unscheduled';

function findOccurrenceOn({ schedules, doseLogs, dueDate, now }) {
  if (!dueDate || dueDate === UNSCHEDULED) return undefined;
  return listDoseOccurrences({ schedules, doseLogs, startDate: dueDate, endDate: dueDate, now })[0];
}

/** Lists the due dates that a dose taken on `date` can belong to: its untaken neighbours, and the selection. */
export function listDueDateChoices({ schedules, doseLogs, date, selectedDueDate, now }) {
  const range = { startDate: addDays(date, -CHOICE_RANGE_DAYS), endDate: addDays(date, CHOICE_RANGE_DAYS) };
  const occurrences = listDoseOccurrences({ schedules, doseLogs, ...range, now });
  const isSelectable = ({ dueDate, status }) => status !== 'taken' || dueDate === selectedDueDate;
  const neighbours = [
    occurrences.findLast((occurrence) => occurrence.dueDate < date),
    occurrences.find((occurrence) => occurrence.dueDate === date && isSelectable(occurrence)) ??
      occurrences.find((occurrence) => occurrence.dueDate > date),
  ].filter((occurrence) => occurrence && isSelectable(occurrence));

  const dueDates = new Set(neighbours.map((occurrence) => occurrence.dueDate));
  if (selectedDueDate && selectedDueDate !== UNSCHEDULED) dueDates.add(selectedDueDate);
  return [...dueDates].sort();
}

/** Returns null when the user has to say which dose it is. */
function inferDueDate({ schedules, doseLogs, date, now }) {
  if (date === getLocalDate(now)) {
    const { candidates, isCertain } = getDoseOutlook({ schedules, doseLogs, now });
    return isCertain ? candidates[0].dueDate : null;
  }
  const occurrence = findOccurrenceOn({ schedules, doseLogs, dueDate: date, now });
  return occurrence && !isOccurrenceLogged(occurrence) ? date : null;
}

function getDueDateValue(log) {
  return log.scheduleId ? log.dueDate : UNSCHEDULED;
}

/** `preset` holds the route params `dueDate`, `date` and `status`, each optional. */
export function createDoseFormValues({ log, preset, schedules, doseLogs, now }) {
  const today = getLocalDate(now);
  const date = preset.date ?? today;
  const dueDate = log
    ? getDueDateValue(log)
    : (preset.dueDate ?? inferDueDate({ schedules, doseLogs, date, now }));

  // A dose recorded afterwards starts from its scheduled time, and one that is still due from now.
  const occurrence = findOccurrenceOn({ schedules, doseLogs, dueDate, now });
  const isBackdated = occurrence?.status === 'missed' || date < today;
  const dateTime = createDateTimeInput({
    timestamp: log?.takenAt ?? (isBackdated ? occurrence?.dueAt : null),
    date,
    now,
  });
  const strengthSource = log?.takenAt ? log : findDoseFormSchedule(schedules, { dueDate, dateTime });

  return {
    dueDate,
    status: log?.status ?? preset.status ?? 'taken',
    dateTime,
    site: log?.site ?? null,
    doseStrength: strengthSource?.doseStrength ?? '',
    note: log?.note ?? '',
  };
}

export function createDoseFormSchema(log) {
  const isInPast = (dateTime) =>
    countMinutesBetween(parseDateTimeInput(dateTime, log?.takenAt).at, new Date()) >= 0;
  return yup.object({
    dueDate: yup
      .string()
      .required('Choose which dose this is.')
      .when('status', {
        is: 'skipped',
        then: (rule) => rule.notOneOf([UNSCHEDULED], 'Choose the scheduled dose that you skipped.'),
      }),
    dateTime: yup.mixed().when('status', {
      is: 'taken',
      then: (rule) => rule.test('is-in-past', 'Choose a time that has already passed.', isInPast),
    }),
    doseStrength: createTextRule({ maxLength: DOSE_STRENGTH_MAX_LENGTH }),
    note: createTextRule({ maxLength: DOSE_NOTE_MAX_LENGTH }),
  });
}

/** Returns the schedule that describes the form's dose. An early dose belongs to the schedule it is due in. */
export function findDoseFormSchedule(schedules, { dueDate, dateTime }) {
  const isEarly = dueDate && dueDate !== UNSCHEDULED && dueDate > dateTime.date;
  return findScheduleOn(schedules, isEarly ? dueDate : dateTime.date);
}

function getIdentityFields({ values, log, unscheduledId, schedules, now }) {
  if (values.dueDate === UNSCHEDULED) {
    return { id: unscheduledId, scheduleId: null, dueDate: values.dateTime.date, dueAt: null };
  }
  // A schedule change can have removed the occurrence of a dose that was logged early.
  const isSameDose = log?.scheduleId && log.dueDate === values.dueDate;
  const { scheduleId, dueDate, dueAt } = isSameDose
    ? log
    : findOccurrenceOn({ schedules, doseLogs: [], dueDate: values.dueDate, now });
  return { id: dueDate, scheduleId, dueDate, dueAt };
}

/** @returns {import('../schema').DoseLog} */
export function convertToDoseLog({ values, log, unscheduledId, schedules, doseLogs, now }) {
  const isTaken = values.status === 'taken';
  // The selected dose can be a skipped one, whose log this one replaces.
  const replacedLog = doseLogs.find((otherLog) => otherLog.id === values.dueDate);
  return {
    ...getIdentityFields({ values, log, unscheduledId, schedules, now }),
    status: values.status,
    takenAt: isTaken ? parseDateTimeInput(values.dateTime, log?.takenAt).at : null,
    medicationName: log ? log.medicationName : (findDoseFormSchedule(schedules, values)?.name ?? null),
    doseStrength: isTaken ? values.doseStrength : null,
    site: isTaken ? values.site : null,
    note: joinDetails([replacedLog?.note, values.note]),
  };
}
