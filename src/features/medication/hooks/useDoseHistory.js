import { useMemo } from 'react';

import { useNow } from '@/shared/hooks/useNow';
import { getEarliestDate, getLatestDate, getLocalDate } from '@/shared/utils/dates';

import { useDoseRecords } from './useDoseRecords';
import { listDoseHistory } from '../utils/doseHistory';
import { getDoseLogDate } from '../utils/doseLogs';

/** Returns every log, and every unlogged dose up to today, newest first. */
export function useDoseHistory() {
  const now = useNow();
  const { schedules, doseLogs } = useDoseRecords();

  return useMemo(() => {
    const today = getLocalDate(now);
    const dates = [today, schedules[0]?.startDate, ...doseLogs.map(getDoseLogDate)];
    return listDoseHistory({
      schedules,
      doseLogs,
      startDate: getEarliestDate(dates),
      endDate: getLatestDate(dates),
      now,
    })
      .filter((item) => item.log || item.date <= today)
      .reverse();
  }, [schedules, doseLogs, now]);
}
