import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 400;

/** Returns a number that eases to `progress` whenever that changes. */
export function useAnimatedProgress(progress) {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(progress));
  const [displayedProgress, setDisplayedProgress] = useState(progress);
  const isAtRest = isMotionReduced || displayedProgress === progress;

  useEffect(() => {
    if (isAtRest) return undefined;

    const listenerId = animatedValue.addListener(({ value }) => setDisplayedProgress(value));
    const animation = Animated.timing(animatedValue, {
      toValue: progress,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isAtRest, progress]);

  return isMotionReduced ? progress : displayedProgress;
}
