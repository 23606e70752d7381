import { StyleSheet, View } from 'react-native';

import { colors, getTint, radii, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Selects one of `options`, shown as a row of icons above their labels. */
export function OptionTiles({ label, options, value, onChange, color = colors.brand }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChecked = option.value === value;
        const contentColor = isChecked ? color : colors.textSoft;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            label={option.label}
            hasHaptic
            onPress={() => onChange(option.value)}
            style={[
              styles.tile,
              isChecked && { backgroundColor: getTint(color), borderColor: getTint(color, 0.5) },
            ]}
          >
            <option.icon color={contentColor} size={24} />
            <Text variant="small" color={contentColor} numberOfLines={1} adjustsFontSizeToFit>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.tiny,
    paddingVertical: space.small,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
});
