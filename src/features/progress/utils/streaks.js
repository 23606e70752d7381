import { getDoseLogDate } from '@/features/medication/utils/doseLogs';
import { listDoseOccurrences } from '@/features/medication/utils/occurrences';
import { addDays, getLocalDate } from '@/shared/utils/dates';

import { listEntryLogs } from './dateRanges';
import { getDayNumber } from './dayNumbers';

/** Counts consecutive days with any log. Today extends the streak, but cannot end it before it is over. */
export function countLoggingStreak(records, today) {
  const loggedDates = new Set(records.doseLogs.map(getDoseLogDate));
  for (const entries of listEntryLogs(records)) entries.forEach((entry) => loggedDates.add(entry.date));

  const loggedDayNumbers = new Set([...loggedDates].map(getDayNumber));
  const lastDayNumber = getDayNumber(today) - (loggedDates.has(today) ? 0 : 1);
  let dayCount = 0;
  while (loggedDayNumbers.has(lastDayNumber - dayCount)) dayCount += 1;
  return dayCount;
}

/** Both dates are exclusive, and no dose between them is logged. */
function hasMissedDoseBetween({ schedules, afterDate, beforeDate, now }) {
  if (getDayNumber(beforeDate) - getDayNumber(afterDate) <= 1) return false;
  const range = { startDate: addDays(afterDate, 1), endDate: addDays(beforeDate, -1) };
  return listDoseOccurrences({ schedules, doseLogs: [], ...range, now }).some(
    ({ status }) => status === 'missed',
  );
}

/** An imported log has no `scheduleId`, and still marks the scheduled dose on its date as taken. */
function isDoseScheduled({ schedules, log: { scheduleId, dueDate }, now }) {
  if (scheduleId) return true;
  return (
    listDoseOccurrences({ schedules, doseLogs: [], startDate: dueDate, endDate: dueDate, now }).length > 0
  );
}

/**
 * Counts the scheduled doses taken since the last missed one. A skipped dose does not end the streak,
 * because it may follow a clinician's instruction and a streak must not press anyone to take a dose.
 */
export function countDoseStreak({ schedules, doseLogs, now }) {
  const takenDueDates = new Set();
  let beforeDate = getLocalDate(now);
  // Only the gaps between logs are searched, because listing years of daily occurrences is slow.
  for (const log of doseLogs.toReversed()) {
    if (hasMissedDoseBetween({ schedules, afterDate: log.dueDate, beforeDate, now })) break;
    if (log.status === 'taken' && isDoseScheduled({ schedules, log, now })) takenDueDates.add(log.dueDate);
    beforeDate = log.dueDate;
  }
  return takenDueDates.size;
}
