import { sortBy } from '@/shared/utils/arrays';

import { getDoseLogDate } from './doseLogs';
import { isOccurrenceLogged, listDoseOccurrences } from './occurrences';

/**
 * @typedef {object} DoseHistoryItem
 * @property {string} id
 * @property {string} date The day it is listed under.
 * @property {string} dueDate
 * @property {string | null} at When it was taken, or else when it was due.
 * @property {'due' | 'taken' | 'skipped' | 'missed'} status
 * @property {import('../schema').DoseLog | null} log
 */

function convertLogToItem(log) {
  const { id, dueDate, status } = log;
  return { id, date: getDoseLogDate(log), dueDate, at: log.takenAt ?? log.dueAt, status, log };
}

function convertOccurrenceToItem({ dueDate, dueAt, status }) {
  return { id: dueDate, date: dueDate, dueDate, at: dueAt, status, log: null };
}

/** @returns {DoseHistoryItem[]} Each log and each unlogged occurrence in the range, once, oldest first. */
export function listDoseHistory({ schedules, doseLogs, startDate, endDate, now }) {
  const loggedItems = doseLogs
    .map(convertLogToItem)
    .filter((item) => item.date >= startDate && item.date <= endDate);
  const unloggedItems = listDoseOccurrences({ schedules, doseLogs, startDate, endDate, now })
    .filter((occurrence) => !isOccurrenceLogged(occurrence))
    .map(convertOccurrenceToItem);
  return sortBy([...loggedItems, ...unloggedItems], (item) => item.at ?? item.date);
}
