import { FigureRow, Footnote } from '@/shared/components';
import { colors } from '@/shared/theme';
import { formatNumber, MISSING_FIGURE } from '@/shared/utils/format';

import { METRICS } from '../constants/metrics';
import { formatMetric } from '../utils/formatMetric';

const INTAKE_METRICS = ['proteinG', 'waterMl'];

/** Until the week has a finished day to average, today's totals are shown, and are labelled as such. */
function selectIntake({ days, averages }, today) {
  const hasIntake = (totals) => INTAKE_METRICS.some((metric) => totals[metric] !== null);
  const todayTotals = days.find((day) => day.date === today);
  if (!todayTotals) return { intake: averages, note: 'Protein and water are daily averages.' };
  if (hasIntake(averages)) {
    return { intake: averages, note: 'Protein and water are daily averages before today.' };
  }
  if (hasIntake(todayTotals))
    return { intake: todayTotals, note: 'Protein and water are today’s totals so far.' };
  return { intake: averages, note: 'Averages appear as you log meals and water.' };
}

export function WeekFigures({ summary, waterUnit, today }) {
  const { takenDoseCount, doseCount, totalMoveMin } = summary;
  const { intake, note } = selectIntake(summary, today);
  const figures = [
    {
      label: 'Doses',
      value: doseCount > 0 ? `${takenDoseCount} of ${doseCount}` : MISSING_FIGURE,
      color: colors.medication,
    },
    ...INTAKE_METRICS.map((metric) => ({
      ...METRICS[metric],
      value: formatMetric(intake[metric], { metric, waterUnit }),
    })),
    { label: 'Minutes', value: formatNumber(totalMoveMin), color: colors.movement },
  ];

  return (
    <>
      <FigureRow figures={figures} />
      <Footnote>{note}</Footnote>
    </>
  );
}
