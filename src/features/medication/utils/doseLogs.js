import { countMinutesBetween, getTimestampDate, MINUTES_PER_HOUR } from '@/shared/utils/dates';

const NEARBY_DOSE_HOURS = { daily: 12, weekly: 72 };

/** Returns the day a log is listed under: when it was taken, or for a skipped dose when it was due. */
export function getDoseLogDate(log) {
  return log.takenAt ? getTimestampDate(log.takenAt) : log.dueDate;
}

/**
 * Logs `occurrence` as taken at `takenAt`, or as skipped if that is null.
 *
 * @returns {import('../schema').DoseLog}
 */
export function createScheduledDoseLog({ occurrence, schedule, takenAt }) {
  const { scheduleId, dueDate, dueAt } = occurrence;
  return {
    id: dueDate,
    scheduleId,
    dueDate,
    dueAt,
    status: takenAt ? 'taken' : 'skipped',
    takenAt,
    medicationName: schedule.name,
    doseStrength: takenAt ? schedule.doseStrength : null,
    site: null,
    note: null,
  };
}

export function hasDoseLog({ doseLogs, dueDate, status }) {
  return doseLogs.some((log) => log.dueDate === dueDate && log.status === status);
}

/** Returns the first skipped dose that is due on or after `today`. A taken log of the same date overrides it. */
export function findNextSkippedLog(doseLogs, today) {
  return doseLogs.find(
    ({ dueDate }) => dueDate >= today && !hasDoseLog({ doseLogs, dueDate, status: 'taken' }),
  );
}

/** Logs are ordered by due date, which early and late doses make different from the order taken. */
export function findLastTakenLog(doseLogs) {
  const takenLogs = doseLogs.filter((log) => log.takenAt);
  return takenLogs.reduce(
    (lastLog, log) => (Date.parse(log.takenAt) >= Date.parse(lastLog.takenAt) ? log : lastLog),
    takenLogs[0],
  );
}

/** Returns a dose taken so close to `takenAt`, before or after, that the user is asked to confirm. */
export function findNearbyTakenLog({ doseLogs, takenAt, frequency }) {
  const maxMinutes = NEARBY_DOSE_HOURS[frequency] * MINUTES_PER_HOUR;
  return doseLogs.findLast(
    (log) => log.takenAt && Math.abs(countMinutesBetween(log.takenAt, takenAt)) <= maxMinutes,
  );
}

/** Returns the whole minutes left of the wait before food or drink, or 0. */
export function countFoodDelayMinutesLeft({ takenAt, foodDelayMinutes, now }) {
  const elapsedMinutes = Math.max(0, countMinutesBetween(takenAt, now));
  return Math.max(0, Math.ceil(foodDelayMinutes - elapsedMinutes));
}
