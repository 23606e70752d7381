import { StyleSheet, useWindowDimensions } from 'react-native';

import { ProgressRing, Text, Touchable } from '@/shared/components';
import { space } from '@/shared/theme';
import { formatNumber } from '@/shared/utils/format';
import { calculateProgress } from '@/shared/utils/numbers';

const RING_COUNT = 3;
const FULL_RING_SIZE = 100;

export function IntakeRing({ label, value, target, unit, color, onPress }) {
  const cardContentWidth = useWindowDimensions().width - 2 * (space.screen + space.card);
  const size = Math.min(FULL_RING_SIZE, Math.floor((cardContentWidth - space.small) / RING_COUNT));
  const isCompact = size < FULL_RING_SIZE;
  const captionParts = target ? [`of ${formatNumber(target)}`, unit] : [unit];

  // The ring cannot grow, so the text inside it keeps its size. The accessibility label repeats it.
  return (
    <Touchable
      label={`${formatNumber(value)} ${captionParts.join(' ')}, ${label}`}
      onPress={onPress}
      style={styles.ring}
    >
      <ProgressRing
        progress={calculateProgress(value, target)}
        color={color}
        size={size}
        thickness={isCompact ? 7 : 8}
      >
        <Text variant={isCompact ? 'button' : 'figure'} maxFontSizeMultiplier={1}>
          {formatNumber(value)}
        </Text>
        <Text
          variant="caption"
          maxFontSizeMultiplier={1}
          align="center"
          style={[styles.target, isCompact && styles.compactTarget]}
        >
          {captionParts.join(isCompact ? '\n' : ' ')}
        </Text>
      </ProgressRing>
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { flex: 1, alignItems: 'center', gap: 6 },
  target: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  compactTarget: { lineHeight: 12 },
});
