import { View } from 'react-native';

import { Badge, Figure, FigureRow, Row, Text } from '@/shared/components';
import { colors } from '@/shared/theme';
import { formatNumber, MISSING_FIGURE } from '@/shared/utils/format';
import { formatMeasure, formatMeasureChange, splitMeasure, UNITS } from '@/shared/utils/measures';

import { describeChangeSinceStart } from '../utils/describeWeight';

/** A smaller difference is displayed as 0 kg. */
const MIN_VISIBLE_KG = 0.05;

export function WeightHeadline({ summary, unit }) {
  const { symbol, major, fractionDigits } = UNITS[unit];
  const { majorAmount, amount } = splitMeasure(summary.trendKg, unit);
  return (
    <Row isSpread canWrap>
      <View accessible role="group" aria-label={`Weight trend: ${formatMeasure(summary.trendKg, unit)}`}>
        <Text variant="sectionLabel">Weight trend</Text>
        <Row>
          {major && <Figure variant="formTitle" value={majorAmount} unit={major.symbol} />}
          <Figure variant="formTitle" value={formatNumber(amount, fractionDigits)} unit={symbol} />
        </Row>
      </View>
      {Math.abs(summary.changeKg) >= MIN_VISIBLE_KG && (
        <Badge
          label={describeChangeSinceStart(summary, unit)}
          color={summary.shouldHighlightLoss ? colors.weight : colors.textSoft}
        />
      )}
    </Row>
  );
}

function createGoalFigure(goalDistanceKg, unit) {
  if (goalDistanceKg < MIN_VISIBLE_KG) return { label: 'Goal', value: 'Reached', color: colors.weight };
  // Like any other difference, a distance in stone is given in pounds.
  return { label: 'To your goal', value: formatMeasure(goalDistanceKg, UNITS[unit].symbol) };
}

export function WeightFigures({
  summary: { weeklyRateKg, goalDistanceKg },
  profile: { startWeightKg, weightUnit },
}) {
  const figures = [
    {
      label: 'Weekly rate',
      value: weeklyRateKg === null ? MISSING_FIGURE : formatMeasureChange(weeklyRateKg, weightUnit),
    },
    goalDistanceKg === null
      ? { label: 'Start weight', value: formatMeasure(startWeightKg, weightUnit) }
      : createGoalFigure(goalDistanceKg, weightUnit),
  ];
  return <FigureRow figures={figures} />;
}
