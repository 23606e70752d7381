import { StyleSheet, View } from 'react-native';

import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import { colors, getTint, radii } from '../theme';

/** `progress` is 0 to 1. The bar is decorative: text beside it states the value. */
export function ProgressBar({ progress, color = colors.brand, style }) {
  const displayedProgress = useAnimatedProgress(progress);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: getTint(color) }, style]}>
      <View style={[styles.fill, { width: `${displayedProgress * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
