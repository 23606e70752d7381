import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, surfaceStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_FULL_LABEL_WIDTH = 360;

/** Selects one of `options`. A small phone shows an option's `shortLabel`. It scrolls when the labels do not fit. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_FULL_LABEL_WIDTH;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              label={option.accessibilityLabel ?? option.label}
              hasHaptic
              onPress={() => onChange(option.value)}
              style={[styles.segment, isChecked && styles.checkedSegment]}
            >
              <Text variant="label" color={isChecked ? colors.text : colors.textSoft}>
                {(isCompact && option.shortLabel) || option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...surfaceStyles.row, borderRadius: radii.field, overflow: 'hidden' },
  segments: { flexGrow: 1, padding: 2 },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.tile,
  },
  checkedSegment: { backgroundColor: colors.border },
});
