import { StyleSheet } from 'react-native';

import { colors, getTint, sizes, space, surfaceStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small action with a haptic. `color` tints the whole chip, and `iconColor` only its icon. */
export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  color,
  icon: Icon,
  iconColor = color,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      label={accessibilityLabel}
      hasHaptic
      onPress={onPress}
      style={[
        styles.chip,
        color && { backgroundColor: getTint(color), borderColor: getTint(color, 0.4) },
        style,
      ]}
      {...touchableProps}
    >
      {Icon && <Icon color={iconColor ?? colors.text} size={16} style={styles.icon} />}
      <Text variant="control" color={color} numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...surfaceStyles.chip,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.tiny,
  },
  icon: { flexShrink: 0 },
});
