import { WorkoutDayTiles } from '@/features/workouts/components/WorkoutDayTiles';
import { countWorkoutDays } from '@/features/workouts/utils/workoutWeek';
import { Card, FigureRow, Text } from '@/shared/components';
import { colors } from '@/shared/theme';
import { sumBy } from '@/shared/utils/arrays';
import { formatDate, formatNumber } from '@/shared/utils/format';

function formatDoneOfPlanned({ doneCount, plannedCount }) {
  return plannedCount > 0
    ? `${formatNumber(doneCount)} of ${formatNumber(plannedCount)}`
    : formatNumber(doneCount);
}

export function WeekTotalsCard({ days }) {
  const trackedDays = days.filter((day) => day.isTracked);
  const minuteCounts = {
    doneCount: sumBy(trackedDays, (day) => day.totals.moveMin),
    plannedCount: sumBy(trackedDays, (day) => day.targets.moveMin),
  };

  return (
    <Card>
      <Text variant="sectionLabel">
        {formatDate(days[0].date)} – {formatDate(days.at(-1).date)}
      </Text>
      <WorkoutDayTiles workoutDays={days} />
      <FigureRow
        figures={[
          {
            label: 'Workout days',
            value: formatDoneOfPlanned(countWorkoutDays(days)),
            color: colors.movement,
          },
          { label: 'Minutes', value: formatDoneOfPlanned(minuteCounts) },
        ]}
      />
    </Card>
  );
}
