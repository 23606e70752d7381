import { StyleSheet, View } from 'react-native';

import { colors, getTint } from '@/shared/theme';

import { ChartLabel } from './ChartLabel';
import { METRICS } from '../constants/metrics';
import { formatMetric, formatMetricAmount } from '../utils/formatMetric';

const MIN_BAR_HEIGHT = 3;
const MUTED_OPACITY = 0.35;

/**
 * @typedef {object} Bar
 * @property {string} label
 * @property {string} [accessibilityLabel]
 * @property {number | null} value
 * @property {number | null} [target]
 * @property {boolean} isMuted
 */

function describeBars(bars, format) {
  const barTexts = bars.map(
    ({ label, accessibilityLabel = label, value }) =>
      `${accessibilityLabel}: ${value === null ? 'not logged' : formatMetric(value, format)}`,
  );
  return `${METRICS[format.metric].label} chart. ${barTexts.join('. ')}`;
}

/**
 * Negative values hang from the zero line.
 *
 * @param {{ metric: string, bars: Bar[], waterUnit: string, height: number }} props
 */
export function MetricBars({ metric, bars, waterUnit, height }) {
  const { color, scaleMax = 0 } = METRICS[metric];
  const values = bars.flatMap((bar) => [bar.value ?? 0, bar.target ?? 0]);
  const minValue = Math.min(0, ...values);
  const valueSpan = Math.max(scaleMax, ...values) - minValue || 1;
  const getOffset = (value) => ((value - minValue) / valueSpan) * height;

  function getBarStyle({ value, isMuted }) {
    if (value === null) return { bottom: getOffset(0), backgroundColor: colors.border };
    return {
      bottom: getOffset(Math.min(0, value)),
      height: Math.abs(getOffset(value) - getOffset(0)),
      backgroundColor: isMuted ? getTint(color, MUTED_OPACITY) : color,
    };
  }

  return (
    <View accessible role="img" aria-label={describeBars(bars, { metric, waterUnit })} style={styles.chart}>
      {bars.map((bar) => (
        <View key={bar.label} style={styles.column}>
          <ChartLabel
            color={bar.isMuted || bar.value === null ? colors.textFaint : colors.text}
            style={styles.amount}
          >
            {formatMetricAmount(bar.value, { metric, waterUnit })}
          </ChartLabel>
          <View style={{ height }}>
            <View style={[styles.bar, getBarStyle(bar)]} />
            {bar.target > 0 && <View style={[styles.targetLine, { bottom: getOffset(bar.target) }]} />}
          </View>
          <ChartLabel>{bar.label}</ChartLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -4 },
  column: { flex: 1, gap: 6 },
  amount: { letterSpacing: -0.3 },
  bar: { position: 'absolute', left: 4, right: 4, minHeight: MIN_BAR_HEIGHT, borderRadius: 7 },
  targetLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.textSoft },
});
