import PencilIcon from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { describeWorkoutCount } from '@/features/workouts/utils/workoutWeek';
import { Badge, Card, FigureRow, IconButton, IconTile, Row, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { colors, space } from '@/shared/theme';
import { getWeekday } from '@/shared/utils/dates';
import { formatDate, formatWeekday, joinDetails } from '@/shared/utils/format';
import { findOption } from '@/shared/utils/options';

import { FOCUS_OPTIONS } from '../constants/fourWeekPlan';
import { TARGET_METRICS } from '../constants/targetMetrics';
import { formatTarget } from '../utils/formatTarget';
import { isDateInWeek } from '../utils/fourWeekPlan';

function WorkoutBadges({ workoutDays, hasCount }) {
  const plannedDays = workoutDays.filter((day) => day.plan);
  if (plannedDays.length === 0) return <Text variant="caption">No workouts planned</Text>;
  return (
    <Row canWrap gap={6}>
      {plannedDays.map(({ date, plan }) => (
        <Badge key={date} label={joinDetails([formatWeekday(getWeekday(date), 3), plan.title])} />
      ))}
      {hasCount && <Badge label={describeWorkoutCount(workoutDays)} color={colors.movement} />}
    </Row>
  );
}

/** With `isStarted`, it marks the current week and counts the workouts done. */
export function PlanWeekCard({ week, isStarted = false, onEdit }) {
  const today = useToday();
  const { waterUnit } = useProfile();
  const focus = findOption(FOCUS_OPTIONS, week.focus);
  const weekName = `Week ${week.index + 1}`;
  const figures = TARGET_METRICS.filter((metric) => week.targets[metric.name] > 0).map((metric) => ({
    label: metric.label,
    color: metric.color,
    value: formatTarget({ metric, waterUnit, target: week.targets[metric.name] }),
  }));

  return (
    <Card
      role="group"
      aria-label={weekName}
      color={isStarted && isDateInWeek(today, week) ? focus.color : undefined}
    >
      <Row gap={space.gap}>
        <IconTile icon={focus.icon} color={focus.color} />
        <View style={styles.heading}>
          <Text variant="rowTitle">{focus.title}</Text>
          <Text variant="caption">{joinDetails([weekName, `from ${formatDate(week.startDate)}`])}</Text>
        </View>
        {onEdit && (
          <IconButton
            icon={PencilIcon}
            color={colors.textSoft}
            label={`Edit ${weekName.toLowerCase()}`}
            onPress={onEdit}
          />
        )}
      </Row>
      {figures.length > 0 && <FigureRow figures={figures} />}
      <WorkoutBadges
        workoutDays={week.workoutDays.filter((day) => isDateInWeek(day.date, week))}
        hasCount={isStarted && week.startDate <= today}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
