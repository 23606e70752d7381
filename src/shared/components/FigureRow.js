import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { colors, space } from '../theme';
import { Text } from './Text';

/** @param {{ figures: { value: string, label: string, color?: string }[] }} props */
export function FigureRow({ figures }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.row, isNarrow && styles.wrappedRow]}>
      {figures.map(({ value, label, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, index > 0 && !isNarrow && styles.dividedFigure]}
        >
          <Text variant="figure" color={color} align="center">
            {value}
          </Text>
          <Text variant="caption" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.small },
  wrappedRow: { flexWrap: 'wrap', gap: space.gap },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: 2 },
  dividedFigure: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
