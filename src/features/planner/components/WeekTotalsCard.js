import { WorkoutDayTiles } from '@/features/workouts/components/WorkoutDayTiles';
import { countWorkoutDays } from '@/features/workouts/utils/workoutWeek';
import { Card, FigureRow, Text } from '@/shared/components';
import { colors } from '@/shared/theme';
import { sumBy } from '@/shared/utils/arrays';
import { formatNumber } from '@/shared/utils/format';

import { formatDateRange } from '../utils/describe';

function formatDoneOfPlanned({ doneCount, plannedCount }) {
  return plannedCount > 0
    ? `${formatNumber(doneCount)} of ${formatNumber(plannedCount)}`
    : formatNumber(doneCount);
}

export function WeekTotalsCard({ days }) {
  const doses = days.flatMap((day) => day.doses);
  const doseCounts = {
    doneCount: doses.filter((dose) => dose.status === 'taken').length,
    plannedCount: doses.length,
  };
  const minuteCounts = {
    doneCount: sumBy(days, (day) => day.totals.moveMin),
    plannedCount: sumBy(days, (day) => day.targets.moveMin),
  };

  return (
    <Card>
      <Text variant="sectionLabel">
        {formatDateRange({ startDate: days[0].date, endDate: days.at(-1).date })}
      </Text>
      <WorkoutDayTiles workoutDays={days} />
      <FigureRow
        figures={[
          { label: 'Doses', value: formatDoneOfPlanned(doseCounts), color: colors.medication },
          { label: 'Workouts', value: formatDoneOfPlanned(countWorkoutDays(days)), color: colors.movement },
          { label: 'Minutes', value: formatDoneOfPlanned(minuteCounts) },
        ]}
      />
    </Card>
  );
}
