import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { Badge, Card, IconButton, ProgressBar, Row, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { colors, space } from '@/shared/theme';
import { getWeekday } from '@/shared/utils/dates';
import { formatRelativeDate, formatWeekday } from '@/shared/utils/format';
import { calculateProgress } from '@/shared/utils/numbers';

import { TARGET_METRICS } from '../constants/targetMetrics';
import { formatTarget } from '../utils/formatTarget';

const DOSE_LABELS = { due: 'Dose day', taken: 'Dose taken', skipped: 'Dose skipped', missed: 'Dose missed' };

function WorkoutBadge({ day, isPast }) {
  if (day.isDone) return <Badge label="Workout done" color={colors.movement} />;
  if (!day.plan) return <Badge label="Rest day" />;
  return isPast ? (
    <Badge label="Workout was planned" />
  ) : (
    <Badge label={day.plan.title} color={colors.movement} />
  );
}

/** A day still to come shows only its target. */
function MetricProgress({ metric, day, today }) {
  const { waterUnit } = useProfile();
  const isFuture = day.date > today;
  const isUnlogged = day.date < today && day.totals[metric.name] === null;
  const target = day.targets[metric.name];
  const total = isFuture ? null : (day.totals[metric.name] ?? 0);
  const text = isUnlogged ? 'Not logged' : formatTarget({ metric, waterUnit, total, target });

  return (
    <View
      accessible
      role="group"
      aria-label={`${formatWeekday(getWeekday(day.date))} ${metric.label.toLowerCase()}: ${text}`}
      style={isFuture ? styles.target : styles.progress}
    >
      <Text variant="small" color={metric.color}>
        {metric.label}
      </Text>
      <Text variant="small" color={colors.text}>
        {text}
      </Text>
      {!isFuture && (
        <ProgressBar progress={calculateProgress(total, target)} color={metric.color} style={styles.bar} />
      )}
    </View>
  );
}

export function DayCard({ day }) {
  const navigation = useNavigation();
  const today = useToday();
  const { date, doses, targets } = day;
  const isPast = date < today;
  const targetedMetrics = TARGET_METRICS.filter((metric) => targets[metric.name] > 0);

  return (
    <Card color={date === today ? colors.brand : undefined}>
      <Row>
        <View style={styles.heading}>
          <Text variant="rowTitle">{formatRelativeDate(date, today, 'long')}</Text>
          <Row canWrap gap={6}>
            {doses.map((dose) => (
              <Badge key={dose.id} label={DOSE_LABELS[dose.status]} color={colors.medication} />
            ))}
            <WorkoutBadge day={day} isPast={isPast} />
          </Row>
        </View>
        {!isPast && (
          <IconButton
            icon={PencilIcon}
            color={colors.textSoft}
            label={`Edit ${formatWeekday(getWeekday(date))}`}
            onPress={() => navigation.navigate('PlannerDayForm', { date })}
          />
        )}
      </Row>
      {targetedMetrics.length > 0 && (
        <Row isSpread canWrap style={styles.metrics}>
          {targetedMetrics.map((metric) => (
            <MetricProgress key={metric.name} metric={metric} day={day} today={today} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, gap: 6 },
  metrics: { alignItems: 'flex-start', rowGap: space.gap, columnGap: space.tiny },
  target: { flexGrow: 1 },
  progress: { width: '47%' },
  bar: { marginTop: 6 },
});
