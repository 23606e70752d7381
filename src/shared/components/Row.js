import { StyleSheet, View } from 'react-native';

import { space } from '../theme';

/** Lays out children horizontally, centred on the cross axis. `isSpread` pushes them to both ends. */
export function Row({ gap = space.small, isSpread = false, canWrap = false, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { gap }, isSpread && styles.spread, canWrap && styles.wrap, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
