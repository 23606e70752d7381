import { useMemo } from 'react';

import { Card, FigureRow } from '@/shared/components';
import { colors } from '@/shared/theme';
import { getLocalDate } from '@/shared/utils/dates';
import { formatCount } from '@/shared/utils/format';

import { countDoseStreak, countLoggingStreak } from '../utils/streaks';

export function StreaksCard({ records, now }) {
  const { schedules, doseLogs } = records;
  const today = getLocalDate(now);
  const dayCount = useMemo(() => countLoggingStreak(records, today), [records, today]);
  const doseCount = useMemo(() => countDoseStreak({ schedules, doseLogs, now }), [schedules, doseLogs, now]);
  const figures = [
    dayCount > 0 && { label: 'Logging streak', value: formatCount(dayCount, 'day'), color: colors.calories },
    doseCount > 0 && {
      label: 'Dose streak',
      value: formatCount(doseCount, 'dose'),
      color: colors.medication,
    },
  ].filter(Boolean);

  if (figures.length === 0) return null;
  return (
    <Card>
      <FigureRow figures={figures} />
    </Card>
  );
}
