import { StyleSheet, View } from 'react-native';
import { ProgressCircle } from 'react-native-progress/Circle';

import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import { getTint, radii } from '../theme';

/** `progress` is 0 to 1. `children` are centred in the ring and state the value in text. */
export function ProgressRing({ progress, color, size, thickness = 9, children }) {
  const displayedProgress = useAnimatedProgress(progress);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={[styles.layer, styles.track, { borderWidth: thickness, borderColor: getTint(color) }]} />
      {displayedProgress > 0 && (
        <ProgressCircle
          progress={displayedProgress}
          color={color}
          size={size}
          thickness={thickness}
          borderWidth={0}
          strokeCap="round"
          fill="none"
          style={styles.layer}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', inset: 0 },
  track: { borderRadius: radii.pill },
});
