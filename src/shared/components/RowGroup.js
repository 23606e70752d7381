import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space, surfaceStyles } from '../theme';

/** A card of GroupRow or SwitchRow children, with dividers between them. */
export function RowGroup({ children }) {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.dividedRow}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...surfaceStyles.card, paddingHorizontal: space.card },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
});
