import { StyleSheet } from 'react-native';

import { Text } from '@/shared/components';

/** One line of small text within a chart. It barely scales, because every chart has a text equivalent. */
export function ChartLabel({ style, ...textProps }) {
  return (
    <Text
      variant="caption"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14 },
});
