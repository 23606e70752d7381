import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '../theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

function OptionCard({ option, isChecked, color, onPress }) {
  const RadioIcon = isChecked ? CircleCheckIcon : CircleIcon;
  return (
    <Card
      role="radio"
      aria-checked={isChecked}
      label={option.label}
      accessibilityHint={option.description}
      color={isChecked ? color : undefined}
      hasHaptic
      onPress={onPress}
      style={[styles.card, isChecked && { borderColor: color }]}
    >
      {option.icon && <IconTile icon={option.icon} color={color} />}
      <View style={styles.text}>
        <Text variant="rowTitle">{option.label}</Text>
        {option.description && <Text variant="caption">{option.description}</Text>}
      </View>
      <RadioIcon color={isChecked ? color : colors.textFaint} size={24} strokeWidth={isChecked ? 2 : 1.5} />
    </Card>
  );
}

/** Selects one of `options`, each on its own card. */
export function OptionCards({ label, options, value, onChange, color = colors.brand }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionCard
          key={option.value}
          option={option}
          isChecked={option.value === value}
          color={color}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.gap },
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
