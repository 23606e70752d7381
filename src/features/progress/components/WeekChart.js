import { useNavigation } from '@react-navigation/native';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, EmptyState, Row, SegmentedControl, Text } from '@/shared/components';
import { colors } from '@/shared/theme';
import { getWeekday } from '@/shared/utils/dates';
import { formatWeekday } from '@/shared/utils/format';
import { formatWholeMeasure } from '@/shared/utils/measures';
import { findOption } from '@/shared/utils/options';

import { MetricBars } from './MetricBars';
import { METRICS, WEEK_METRIC_OPTIONS } from '../constants/metrics';
import { isCalorieGuidanceSuitableOn } from '../utils/calorieGuidance';
import { formatMetric } from '../utils/formatMetric';
import { getVisibleTargets } from '../utils/visibleTargets';

const CHART_HEIGHT = 84;

function describeWeekMetric({ averages, totalMoveMin }, format) {
  const { metric } = format;
  if (metric === 'moveMin') return `${formatMetric(totalMoveMin, format)} in total`;
  return averages[metric] === null
    ? 'Your average starts tomorrow'
    : `${formatMetric(averages[metric], format)} on average`;
}

function createDayBar({ day, metric, records, today }) {
  const isToday = day.date === today;
  const weekday = getWeekday(day.date);
  return {
    label: isToday ? 'Today' : formatWeekday(weekday, 3),
    accessibilityLabel: isToday ? 'Today so far' : formatWeekday(weekday),
    value: day[metric],
    target: getVisibleTargets(records, { date: day.date, today })[metric],
    isMuted: isToday,
  };
}

function TargetLegend({ target, metric, waterUnit }) {
  // Litres are rounded to one decimal, which would misstate a target such as 2,250 ml.
  const targetText =
    metric === 'waterMl' ? formatWholeMeasure(target, waterUnit) : formatMetric(target, { metric });
  return (
    <Row gap={6}>
      <View style={styles.legendLine} />
      <Text variant="caption">Daily target {targetText}</Text>
    </Row>
  );
}

function MetricWeek({ metric, summary, records, today }) {
  const { waterUnit } = records.profile;
  const bars = summary.days.map((day) => createDayBar({ day, metric, records, today }));
  const latestTarget = bars[summary.days.findLastIndex((day) => day.date <= today)].target;

  return (
    <>
      <View>
        <Row isSpread canWrap>
          <Text variant="rowTitle" role="heading">
            {METRICS[metric].label}
          </Text>
          {latestTarget > 0 && <TargetLegend target={latestTarget} metric={metric} waterUnit={waterUnit} />}
          {metric === 'balanceKcal' && <Badge label="estimate" />}
        </Row>
        <Text variant="caption">{describeWeekMetric(summary, { metric, waterUnit })}</Text>
      </View>
      <MetricBars metric={metric} bars={bars} waterUnit={waterUnit} height={CHART_HEIGHT} />
    </>
  );
}

function EmptyMetricWeek({ metric, form, isCurrentWeek }) {
  const navigation = useNavigation();
  const { label, color } = METRICS[metric];
  return (
    <EmptyState
      icon={ChartColumnIcon}
      color={color}
      message={`No ${label.toLowerCase()} to show for this week${isCurrentWeek ? ' yet' : ''}.`}
      action={isCurrentWeek && { label: form.label, onPress: () => navigation.navigate(form.routeName) }}
    />
  );
}

export function WeekChart({ records, summary, today }) {
  const [selectedMetric, setSelectedMetric] = useState(null);
  const hasBalance = isCalorieGuidanceSuitableOn(records, today);
  const options = WEEK_METRIC_OPTIONS.filter((option) => hasBalance || option.value !== 'balanceKcal');
  const { value: metric, form } = findOption(options, selectedMetric) ?? options[0];

  return (
    <>
      <SegmentedControl label="Daily chart" options={options} value={metric} onChange={setSelectedMetric} />
      <Card>
        {summary.days.some((day) => day[metric] !== null) ? (
          <MetricWeek metric={metric} summary={summary} records={records} today={today} />
        ) : (
          <EmptyMetricWeek metric={metric} form={form} isCurrentWeek={summary.days.at(-1).date >= today} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  legendLine: { width: 14, height: 1, backgroundColor: colors.textSoft },
});
