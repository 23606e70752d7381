import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Row } from '@/shared/components';
import { colors, radii, space } from '@/shared/theme';

const CYCLE_DURATION_MS = 1200;
const OPACITY_RANGE = [0.35, 1, 0.35];
/** For each dot, the fractions of a cycle at which its pulse starts, peaks and ends. */
const PULSE_RANGES = [
  [0, 0.25, 0.5],
  [0.2, 0.45, 0.7],
  [0.4, 0.65, 0.9],
];

export function TypingDots() {
  const isMotionReduced = useReducedMotion();
  const [cycleProgress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;

    const animation = Animated.loop(
      Animated.timing(cycleProgress, {
        toValue: 1,
        duration: CYCLE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: false,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [cycleProgress, isMotionReduced]);

  return (
    <Row gap={6}>
      {PULSE_RANGES.map((inputRange, index) => {
        const opacity = cycleProgress.interpolate({
          inputRange,
          outputRange: OPACITY_RANGE,
          extrapolate: 'clamp',
        });
        return <Animated.View key={index} style={[styles.dot, { opacity }]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 8,
    height: 8,
    marginVertical: space.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.textSoft,
  },
});
