import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { colors, getTint } from '@/shared/theme';

/** Room above the plot, so that LineChart does not clip a point at the top. */
const TOP_PADDING = 10;
/** LineChart draws every point this far above its true position. */
const LINE_CHART_Y_OFFSET = 1;
const MAX_SPARSE_POINT_COUNT = 31;

/** Draws the trend line and the weigh-ins. Its values are the layout's pixels, so they match the axes. */
export const WeightChartSeries = memo(function WeightChartSeries({ layout: { points, width, height } }) {
  const createSeries = (getY) =>
    points.map((point, index) => ({
      value: height - getY(point),
      spacing: (points[index + 1] ?? point).x - point.x,
    }));

  return (
    <View style={styles.series}>
      <LineChart
        data={createSeries((point) => point.trendY)}
        color1={colors.weight}
        thickness1={2.5}
        strokeLinecap1="round"
        hideDataPoints1
        areaChart1
        startFillColor1={colors.weight}
        endFillColor1={colors.weight}
        startOpacity1={0.28}
        endOpacity1={0}
        data2={createSeries((point) => point.y)}
        color2="transparent"
        dataPointsColor2={getTint(colors.textSoft, 0.7)}
        dataPointsRadius2={points.length > MAX_SPARSE_POINT_COUNT ? 1.6 : 2.5}
        width={width}
        height={height}
        maxValue={height}
        // LineChart ends the area fill by this spacing, even when each point has its own.
        spacing={(points.at(-1).x - points[0].x) / Math.max(1, points.length - 1)}
        initialSpacing={points[0].x}
        endSpacing={width - points.at(-1).x}
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={TOP_PADDING}
        disableScroll
      />
    </View>
  );
});

const styles = StyleSheet.create({
  series: { position: 'absolute', top: LINE_CHART_Y_OFFSET - TOP_PADDING, left: 0, right: 0 },
});
