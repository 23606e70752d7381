import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { space } from '../theme';

/** Gives children equal widths, and stacks them when large text leaves no room. */
export function Columns({ children }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.columns, !isNarrow && styles.horizontal]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isNarrow && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: space.gap },
  horizontal: { flexDirection: 'row' },
  column: { flex: 1 },
});
