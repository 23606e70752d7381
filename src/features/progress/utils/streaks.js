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

/**
 * Counts the scheduled doses taken since the last missed one. A skipped dose does not end the streak,
 * because it may follow a clinician's instruction and a streak must not press anyone to take a dose.
 */
export function countDoseStreak({ schedules, doseLogs, now }) {
  let doseCount = 0;
  let beforeDate = getLocalDate(now);
  // Only the gaps between logs are searched, because listing years of daily occurrences is slow.
  for (const log of doseLogs.toReversed()) {
    if (hasMissedDoseBetween({ schedules, afterDate: log.dueDate, beforeDate, now })) break;
    if (log.status === 'taken' && log.scheduleId) doseCount += 1;
    beforeDate = log.dueDate;
  }
  return doseCount;
}
