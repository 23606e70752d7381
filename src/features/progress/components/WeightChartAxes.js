import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { colors } from '@/shared/theme';

import { ChartLabel } from './ChartLabel';

const DATE_LABEL_WIDTH = 56;
/** How far the box of a centred date label may extend past the left edge before its text does. */
const MAX_DATE_LABEL_OVERHANG = 10;

/** Grid lines, medication marks and their labels. The labels lie outside the plot. */
export const WeightChartAxes = memo(function WeightChartAxes({ layout }) {
  const { width, height, weightTicks, dateTicks, marks } = layout;
  return (
    <>
      <Svg width={width} height={height + 1} style={styles.lines}>
        {weightTicks.map(({ y }) => (
          <Line key={y} x1={0} x2={width} y1={y + 0.5} y2={y + 0.5} stroke={colors.border} />
        ))}
        {marks.map(({ x }, index) => (
          <Line
            key={index}
            x1={x}
            x2={x}
            y1={0}
            y2={height}
            stroke={colors.medication}
            strokeOpacity={0.6}
            strokeDasharray="3 4"
          />
        ))}
      </Svg>
      {weightTicks.map(({ label, y }) => (
        <ChartLabel key={y} style={[styles.weightLabel, { top: y }]}>
          {label}
        </ChartLabel>
      ))}
      {dateTicks.map(({ label, x }) => (
        <ChartLabel
          key={x}
          style={[
            styles.dateLabel,
            { left: Math.max(x - DATE_LABEL_WIDTH / 2, -MAX_DATE_LABEL_OVERHANG), top: height },
          ]}
        >
          {label}
        </ChartLabel>
      ))}
      {marks
        .filter((mark) => mark.labelBox)
        .map(({ label, labelBox: { align, ...box } }) => (
          <ChartLabel key={box.left} color={colors.medication} align={align} style={[styles.markLabel, box]}>
            {label}
          </ChartLabel>
        ))}
    </>
  );
});

const styles = StyleSheet.create({
  lines: { position: 'absolute' },
  weightLabel: { position: 'absolute', right: 0, marginTop: -7 },
  dateLabel: { position: 'absolute', width: DATE_LABEL_WIDTH, marginTop: 6 },
  markLabel: { position: 'absolute', top: -16 },
});
