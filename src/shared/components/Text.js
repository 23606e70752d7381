import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, typography } from '../theme';

/** Titles are already large, and at 200% a single word would be wider than a small phone. */
const MAX_FONT_SCALE_BY_VARIANT = {
  display: 1.2,
  screenTitle: 1.2,
  formTitle: 1.3,
  heading: 1.6,
  figure: 1.5,
};
const MAX_FONT_SCALE = 2;

/** @param {{ variant?: keyof typography, color?: string, align?: 'left' | 'center' | 'right' }} props */
export function Text({ variant = 'body', color, align, style, ...textProps }) {
  return (
    <NativeText
      // Unlike View, the native Text does not translate `aria-live`.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[styles.base, styles[variant], color && { color }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ base: { color: colors.text, flexShrink: 1 }, ...typography });
