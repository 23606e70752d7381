import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { getTint, space, surfaceStyles } from '../theme';
import { Touchable } from './Touchable';

/** `color` tints the card. With `onPress` it is one control, and needs a `label`. */
export function Card({ color, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, color && { borderColor: getTint(color, 0.3) }, style]}
      {...containerProps}
    >
      {color && (
        <LinearGradient
          colors={[getTint(color, 0.18), getTint(color, 0.04)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaceStyles.card, padding: space.card, gap: space.gap, overflow: 'hidden' },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
