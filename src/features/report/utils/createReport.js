import { listDoseHistory } from '@/features/medication/utils/doseHistory';
import { findActiveSchedule } from '@/features/medication/utils/schedules';
import { averageDailyTotals, listDailyTotals } from '@/features/progress/utils/dailyTotals';
import { filterByDateRange, getFirstRecordDate } from '@/features/progress/utils/dateRanges';
import { listMedicationChanges, listMedicationPeriods } from '@/features/progress/utils/medicationPeriods';
import { listTrendPoints } from '@/features/progress/utils/weightTrend';
import { sumBy } from '@/shared/utils/arrays';
import { getLocalDate } from '@/shared/utils/dates';

import { summarizeSideEffects } from './sideEffects';

/**
 * @typedef {object} Report
 * @property {import('@/features/profile/schema').Profile} profile
 * @property {string} startDate
 * @property {string} endDate
 * @property {string} createdDate
 * @property {string} firstRecordDate
 * @property {import('@/features/medication/schema').MedicationSchedule | undefined} activeSchedule
 * @property {import('@/features/progress/utils/medicationPeriods').MedicationPeriod[]} medicationPeriods
 *   The first can start before `startDate`, which tells the clinician how long that strength was in use.
 * @property {{ date: string, label: string }[]} medicationChanges
 * @property {{ taken: string[], skipped: string[], missed: string[] }} doseDates
 * @property {import('@/features/progress/utils/weightTrend').TrendPoint[]} weightPoints
 * @property {number | null} weightChangeKg From the first weigh-in to the last, as measured.
 * @property {import('./sideEffects').SideEffect[]} sideEffects
 * @property {number} checkinDayCount
 * @property {{ average: number | null, dayCount: number }} proteinG
 * @property {{ average: number | null, dayCount: number }} waterMl
 * @property {number} strengthSessionCount
 */

/** @returns {Report} */
export function createReport(records, { startDate, endDate, now }) {
  const { profile, schedules, doseLogs, weightEntries } = records;
  const today = getLocalDate(now);
  const days = listDailyTotals(records, { startDate, endDate });
  const averages = averageDailyTotals(days, today);
  const doses = listDoseHistory({ schedules, doseLogs, startDate, endDate, now });
  const periods = listMedicationPeriods({ schedules, doseLogs, lastDate: endDate });
  const weightPoints = listTrendPoints({ weightEntries, startDate, endDate });

  const listDoseDates = (status) => doses.filter((dose) => dose.status === status).map((dose) => dose.date);
  const summarizeIntake = (metric) => ({
    average: averages[metric],
    dayCount: days.filter((day) => day.date < today && day[metric] !== null).length,
  });

  return {
    profile,
    startDate,
    endDate,
    createdDate: today,
    firstRecordDate: getFirstRecordDate(records),
    activeSchedule: findActiveSchedule(schedules),
    medicationPeriods: periods.filter((period) => period.endDate >= startDate),
    medicationChanges: filterByDateRange(listMedicationChanges(periods), { startDate, endDate }),
    doseDates: {
      taken: listDoseDates('taken'),
      skipped: listDoseDates('skipped'),
      missed: listDoseDates('missed'),
    },
    weightPoints,
    weightChangeKg: weightPoints.length > 1 ? weightPoints.at(-1).kg - weightPoints[0].kg : null,
    sideEffects: summarizeSideEffects(days),
    checkinDayCount: days.filter((day) => day.symptoms !== null).length,
    proteinG: summarizeIntake('proteinG'),
    waterMl: summarizeIntake('waterMl'),
    strengthSessionCount: sumBy(days, (day) => day.strengthSessionCount),
  };
}
