import { getDoseLogDate } from '@/features/medication/utils/doseLogs';
import { findScheduleOn } from '@/features/medication/utils/schedules';
import { addDays, DAYS_PER_WEEK, getWeekday } from '@/shared/utils/dates';

import { listDailyTotals } from '../dailyTotals';
import { getRangeEndingOn } from '../dateRanges';
import { getDayNumber } from '../dayNumbers';

export const PATTERN_WEEK_COUNT = 12;

/**
 * @typedef {object} PatternDay
 * @property {Record<string, number | null>} values By metric. `symptoms` is 1 with any, and otherwise 0.
 * @property {number} weekIndex
 * @property {number} weekday
 * @property {boolean} hasMovement
 * @property {number | null} daysSinceDose 0 to 6. Null on a daily schedule, or a week after the last dose.
 */

export function isScheduleDailyOn(schedules, date) {
  return findScheduleOn(schedules, date)?.frequency === 'daily';
}

function countDaysSinceDose(doseDayNumbers, date) {
  for (let dayCount = 0; dayCount < DAYS_PER_WEEK; dayCount += 1) {
    if (doseDayNumbers.has(getDayNumber(date) - dayCount)) return dayCount;
  }
  return null;
}

/** @returns {PatternDay[]} The days up to yesterday, because the totals of `today` are unfinished. */
export function listPatternDays(records, today) {
  const range = getRangeEndingOn(addDays(today, -1), PATTERN_WEEK_COUNT * DAYS_PER_WEEK);
  const takenLogs = records.doseLogs.filter((log) => log.status === 'taken');
  const doseDayNumbers = new Set(takenLogs.map(getDoseLogDate).map(getDayNumber));

  return listDailyTotals(records, range).map(({ date, symptoms, ...totals }, index) => ({
    values: { ...totals, symptoms: symptoms && Number(symptoms.length > 0) },
    weekIndex: Math.floor(index / DAYS_PER_WEEK),
    weekday: getWeekday(date),
    hasMovement: totals.moveMin > 0,
    daysSinceDose: isScheduleDailyOn(records.schedules, date)
      ? null
      : countDaysSinceDose(doseDayNumbers, date),
  }));
}
