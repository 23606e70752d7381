import { isOccurrenceLogged, listDoseOccurrences } from '@/features/medication/utils/occurrences';
import { sumBy } from '@/shared/utils/arrays';
import { addDays, DAYS_PER_WEEK, getLocalDate } from '@/shared/utils/dates';

import { averageDailyTotals, listDailyTotals } from './dailyTotals';

/**
 * @typedef {object} WeekSummary
 * @property {import('./dailyTotals').DayTotals[]} days Monday to Sunday.
 * @property {ReturnType<typeof averageDailyTotals>} averages
 * @property {number} totalMoveMin
 * @property {number} takenDoseCount
 * @property {number} doseCount Includes the doses that are still to come.
 */

/** A dose counts in the week when it was due, so taking Monday's on Sunday leaves no week without one. */
function listDosesDue({ schedules, doseLogs, startDate, endDate, now }) {
  const occurrences = listDoseOccurrences({ schedules, doseLogs, startDate, endDate, now });
  return [
    ...doseLogs.filter(({ dueDate }) => dueDate >= startDate && dueDate <= endDate),
    ...occurrences.filter((occurrence) => !isOccurrenceLogged(occurrence)),
  ];
}

/** @returns {WeekSummary} */
export function summarizeWeek(records, { weekStart, now }) {
  const { schedules, doseLogs } = records;
  const range = { startDate: weekStart, endDate: addDays(weekStart, DAYS_PER_WEEK - 1) };
  const days = listDailyTotals(records, range);
  const doses = listDosesDue({ schedules, doseLogs, ...range, now });
  return {
    days,
    averages: averageDailyTotals(days, getLocalDate(now)),
    totalMoveMin: sumBy(days, (day) => day.moveMin),
    takenDoseCount: doses.filter((dose) => dose.status === 'taken').length,
    doseCount: doses.length,
  };
}
