import { getRangeEndingOn } from '@/features/progress/utils/dateRanges';
import { getEarliestDate } from '@/shared/utils/dates';
import { findOption } from '@/shared/utils/options';

export const PRESET_OPTIONS = [
  { value: 'four_weeks', label: '4 weeks', dayCount: 28 },
  { value: 'twelve_weeks', label: '12 weeks', dayCount: 84 },
  { value: 'year', label: '1 year', dayCount: 365 },
  { value: 'all', label: 'All', dayCount: null },
];

/** @typedef {{ preset: string } | { startDate: string, endDate: string }} Period */

/** @param {Period} period */
export function getPeriodDates(period, { firstRecordDate, today }) {
  if (!period.preset) return period;
  const { dayCount } = findOption(PRESET_OPTIONS, period.preset);
  return dayCount
    ? getRangeEndingOn(today, dayCount)
    : { startDate: getEarliestDate([firstRecordDate, today]), endDate: today };
}
