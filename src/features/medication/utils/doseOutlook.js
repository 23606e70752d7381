import {
  addDays,
  countMinutesBetween,
  DAYS_PER_WEEK,
  getEarliestDate,
  getLatestDate,
  getLocalDate,
  MINUTES_PER_HOUR,
} from '@/shared/utils/dates';

import { getDoseLogDate } from './doseLogs';
import { isOccurrenceLogged, listDoseOccurrences } from './occurrences';
import { findScheduleOn } from './schedules';

const LOOKBACK_DAYS = 28;
const SAME_DOSE_WINDOW_MINUTES = 4 * MINUTES_PER_HOUR;

/**
 * An early dose closes nothing after the date it was taken, and a dose skipped in advance closes nothing
 * until its date. After travel west, a taken dose can be dated later than `today`.
 */
function getLastClosedDate(doseLogs, today) {
  const lastLog = doseLogs.findLast((log) => log.takenAt || log.dueDate <= today);
  return lastLog ? getEarliestDate([lastLog.dueDate, getDoseLogDate(lastLog)]) : '';
}

/** Lists the unlogged doses up to the next one to come. A later logged dose closes those before it. */
function listOpenOccurrences({ schedules, doseLogs, now }) {
  const today = getLocalDate(now);
  const lastKnownDate = getLatestDate([today, schedules.at(-1)?.startDate, doseLogs.at(-1)?.dueDate]);
  const lastClosedDate = getLastClosedDate(doseLogs, today);
  return listDoseOccurrences({
    schedules,
    doseLogs,
    startDate: addDays(today, -LOOKBACK_DAYS),
    endDate: addDays(lastKnownDate, DAYS_PER_WEEK),
    now,
  }).filter((occurrence) => !isOccurrenceLogged(occurrence) && occurrence.dueDate > lastClosedDate);
}

function listCandidates({ dueOccurrences, schedules, now }) {
  const startedOccurrences = dueOccurrences.filter((occurrence) => occurrence.dueDate <= getLocalDate(now));
  if (startedOccurrences.length === 0) return dueOccurrences.slice(0, 1);

  const latestOccurrences = startedOccurrences.slice(-2);
  const isDaily = (occurrence) => findScheduleOn(schedules, occurrence.dueDate).frequency === 'daily';
  if (!latestOccurrences.every(isDaily)) return latestOccurrences.slice(-1);

  const nearOccurrence = latestOccurrences.findLast(
    (occurrence) => Math.abs(countMinutesBetween(occurrence.dueAt, now)) <= SAME_DOSE_WINDOW_MINUTES,
  );
  return nearOccurrence ? [nearOccurrence] : latestOccurrences;
}

/**
 * @typedef {object} DoseOutlook
 * @property {import('./occurrences').DoseOccurrence[]} candidates The dose that Taken marks, or
 *   yesterday's and today's when only the user can tell. Empty when nothing is scheduled.
 * @property {boolean} isCertain Whether Taken may mark the candidate without asking which dose it is.
 * @property {import('./occurrences').DoseOccurrence | undefined} missedOccurrence The latest missed
 *   dose, until it is corrected or a later dose is logged.
 */

/** @returns {DoseOutlook} */
export function getDoseOutlook({ schedules, doseLogs, now }) {
  const openOccurrences = listOpenOccurrences({ schedules, doseLogs, now });
  const dueOccurrences = openOccurrences.filter((occurrence) => occurrence.status === 'due');
  const candidates = listCandidates({ dueOccurrences, schedules, now });
  return {
    candidates,
    isCertain: candidates.length === 1 && candidates[0].dueDate <= getLocalDate(now),
    missedOccurrence: openOccurrences.findLast((occurrence) => occurrence.status === 'missed'),
  };
}
