import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, getTint, radii, sizes, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  filled: colors.background,
  secondary: colors.text,
  plain: colors.textSoft,
  destructive: colors.error,
};

/** `color` fills a `filled` button. `accessibilityLabel` replaces `label` when that is ambiguous alone. */
export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'filled',
  color = colors.brand,
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  style,
}) {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, styles[variant], variant === 'filled' && { backgroundColor: color }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={labelColor} />}
      {!isBusy && Icon && <Icon color={labelColor} size={20} strokeWidth={2.4} />}
      <Text
        variant={variant === 'plain' ? 'rowTitle' : 'button'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.card,
    paddingVertical: space.small,
    borderRadius: radii.row,
  },
  secondary: { backgroundColor: colors.field, borderWidth: 1, borderColor: colors.border },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: space.gap },
  destructive: { backgroundColor: getTint(colors.error) },
});
