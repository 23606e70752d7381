import { getDoseLogDate } from '@/features/medication/utils/doseLogs';
import { sortBy } from '@/shared/utils/arrays';
import { countDaysBetween, DAYS_PER_WEEK, getEarliestDate } from '@/shared/utils/dates';

/**
 * A run of doses of one medication at one strength.
 *
 * @typedef {object} MedicationPeriod
 * @property {string | null} name
 * @property {string | null} strength
 * @property {string} startDate
 * @property {string} endDate
 * @property {number} doseCount 0 for a schedule under which no dose was logged as taken.
 */

/** "2.5mg" in an imported file and "2,5 MG" typed by the user are the same strength. */
function normalizeText(text) {
  return text?.toLowerCase().replace(/\s/g, '').replace(',', '.');
}

function isSameText(firstText, secondText) {
  return firstText === secondText || normalizeText(firstText) === normalizeText(secondText);
}

function convertLogToPeriod(log) {
  const date = getDoseLogDate(log);
  return {
    name: log.medicationName,
    strength: log.doseStrength,
    startDate: date,
    endDate: date,
    doseCount: 1,
  };
}

/** A schedule that was replaced within a week is taken to be a corrected mistake. */
function listUnloggedPeriods({ schedules, takenLogs, lastDate }) {
  return schedules
    .map(({ name, doseStrength, startDate, endDate }) => ({
      name,
      strength: doseStrength,
      startDate,
      endDate: getEarliestDate([endDate, lastDate]),
      doseCount: 0,
    }))
    .filter(({ startDate, endDate }) => countDaysBetween(startDate, endDate) >= DAYS_PER_WEEK)
    .filter(
      ({ startDate, endDate }) =>
        !takenLogs.some(({ dueDate }) => dueDate >= startDate && dueDate <= endDate),
    );
}

/**
 * Derives the history up to `lastDate` from the doses taken, so that it includes imported ones.
 *
 * @returns {MedicationPeriod[]} Oldest first.
 */
export function listMedicationPeriods({ schedules, doseLogs, lastDate }) {
  const takenLogs = doseLogs.filter((log) => log.status === 'taken' && getDoseLogDate(log) <= lastDate);
  const parts = [
    ...takenLogs.map(convertLogToPeriod),
    ...listUnloggedPeriods({ schedules, takenLogs, lastDate }),
  ];

  const periods = [];
  for (const part of sortBy(parts, ({ startDate }) => startDate)) {
    const period = periods.at(-1);
    if (period && isSameText(period.name, part.name) && isSameText(period.strength, part.strength)) {
      period.endDate = part.endDate;
      period.doseCount += part.doseCount;
    } else {
      periods.push(part);
    }
  }
  return periods;
}

/**
 * A blank name or strength is unknown, so it is never a change.
 *
 * @returns {{ date: string, label: string }[]} `label` is the new name, or else the new strength.
 */
export function listMedicationChanges(periods) {
  return periods.flatMap((period, index) => {
    const changedField = ['name', 'strength'].find((field) => {
      const previousText = periods.slice(0, index).findLast((earlierPeriod) => earlierPeriod[field])?.[field];
      return previousText && period[field] && !isSameText(previousText, period[field]);
    });
    return changedField ? [{ date: period.startDate, label: period[changedField] }] : [];
  });
}
