import { getDoseLogDate } from '@/features/medication/utils/doseLogs';
import { listDoseOccurrences } from '@/features/medication/utils/occurrences';
import { getLatestDate, getLocalDate } from '@/shared/utils/dates';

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

/**
 * Counts the scheduled doses taken since the last missed one. A skipped dose does not end the streak,
 * because it may follow a clinician's instruction and a streak must not press anyone to take a dose.
 */
export function countDoseStreak({ schedules, doseLogs, now }) {
  if (schedules.length === 0) return 0;

  const occurrences = listDoseOccurrences({
    schedules,
    doseLogs,
    startDate: schedules[0].startDate,
    // A dose that was taken early is due after today.
    endDate: getLatestDate([getLocalDate(now), doseLogs.at(-1)?.dueDate]),
    now,
  });
  const lastMissedIndex = occurrences.findLastIndex(({ status }) => status === 'missed');
  return occurrences.slice(lastMissedIndex + 1).filter(({ status }) => status === 'taken').length;
}
