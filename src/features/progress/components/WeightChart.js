import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row, Text } from '@/shared/components';
import { colors, radii, space, surfaceStyles } from '@/shared/theme';
import { sortBy } from '@/shared/utils/arrays';
import { formatMeasure } from '@/shared/utils/measures';

import { WeightChartAxes } from './WeightChartAxes';
import { WeightChartSeries } from './WeightChartSeries';
import { describeWeighIn, describeWeightChart } from '../utils/describeWeight';
import { layOutWeightChart } from '../utils/weightChartLayout';

const PLOT_HEIGHT = 132;
const CARD_INSET = space.screen + space.card + surfaceStyles.card.borderWidth;
const AXIS_WIDTH_BY_UNIT = { kg: 28, lb: 28, st: 52 };
const MARKER_SIZE = 14;
const INDEX_STEP_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_STEP_BY_ACTION).map((name) => ({ name }));

/** A touch, or a screen reader's adjust gesture, selects the weigh-in that is read out under the chart. */
export function WeightChart({ points, medicationChanges, unit, today }) {
  // Derived from the window, because waiting for onLayout would paint the card without its chart first.
  const width = useWindowDimensions().width - 2 * CARD_INSET - AXIS_WIDTH_BY_UNIT[unit];
  const layout = useMemo(
    () => layOutWeightChart({ points, medicationChanges, endDate: today, unit, width, height: PLOT_HEIGHT }),
    [points, medicationChanges, today, unit, width],
  );
  const [touchedPoint, setTouchedPoint] = useState(null);
  const isTouched = layout.points.includes(touchedPoint);
  const selectedPoint = isTouched ? touchedPoint : layout.points.at(-1);
  const selectedIndex = layout.points.indexOf(selectedPoint);
  const weighInText = describeWeighIn(selectedPoint, { unit, today });

  function selectNearestPoint({ nativeEvent }) {
    setTouchedPoint(sortBy(layout.points, ({ x }) => Math.abs(x - nativeEvent.locationX))[0]);
  }

  function selectAdjacentPoint({ nativeEvent }) {
    setTouchedPoint(
      layout.points[selectedIndex + INDEX_STEP_BY_ACTION[nativeEvent.actionName]] ?? selectedPoint,
    );
  }

  return (
    <View>
      <View
        accessible
        role="slider"
        aria-label={describeWeightChart(layout, unit)}
        aria-valuemin={0}
        aria-valuemax={layout.points.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={weighInText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentPoint}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectNearestPoint}
        onResponderMove={selectNearestPoint}
        style={styles.touchArea}
      >
        <View aria-hidden style={styles.plot}>
          <WeightChartAxes layout={layout} />
          <WeightChartSeries layout={layout} />
          {isTouched && <View style={[styles.cursor, { left: selectedPoint.x }]} />}
          <View style={[styles.marker, { left: selectedPoint.x, top: selectedPoint.trendY }]} />
        </View>
      </View>
      <Row isSpread canWrap style={styles.reading}>
        <Text variant="caption">{weighInText}</Text>
        {isTouched && (
          <Text variant="caption" color={colors.weight}>
            Trend {formatMeasure(selectedPoint.trendKg, unit)}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { paddingTop: 16, paddingBottom: 30 },
  // Without pointer events on the children, locationX is always relative to the touch area.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'none' },
  cursor: { position: 'absolute', width: 1, height: PLOT_HEIGHT, backgroundColor: colors.textFaint },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.weight,
  },
  reading: { rowGap: 0 },
});
