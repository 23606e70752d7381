import { Pressable, StyleSheet } from 'react-native';

import { playSelectionHaptic } from '../utils/haptics';

/** The base of every control: a role, an accessibility `label`, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  hasHaptic = false,
  onPress,
  style,
  ...pressableProps
}) {
  function handlePress() {
    if (hasHaptic) playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
