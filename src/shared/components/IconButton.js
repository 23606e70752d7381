import { StyleSheet } from 'react-native';

import { colors, radii, sizes, surfaceStyles } from '../theme';
import { Touchable } from './Touchable';

export function IconButton({ icon: Icon, label, onPress, color = colors.text, isDisabled }) {
  return (
    <Touchable label={label} onPress={onPress} isDisabled={isDisabled} style={styles.button}>
      <Icon color={color} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...surfaceStyles.card,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
