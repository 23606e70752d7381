import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/shared/components';
import { colors, sizes, space } from '@/shared/theme';

/** A line of small print that is one control. `actionLabel` is shown at its end. */
export function CaptionLink({
  icon: Icon,
  iconColor = colors.textSoft,
  text,
  actionLabel,
  style,
  ...touchableProps
}) {
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      <Icon color={iconColor} size={15} />
      <View style={styles.text}>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </View>
      {actionLabel && (
        <Text variant="control" maxFontSizeMultiplier={1.3}>
          {actionLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.small },
  text: { flex: 1 },
});
