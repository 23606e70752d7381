import { useIsFocused } from '@react-navigation/native';
import XIcon from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { hideToast, useToastState } from '../utils/toast';

/** Every screen has an outlet, because an iOS modal screen would cover a single one at the root. */
export function ToastOutlet() {
  const isFocused = useIsFocused();
  const toast = useToastState((state) => state.toast);
  if (!toast || !isFocused) return null;

  function runToastAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <View style={[styles.toast, toast.isError && styles.errorToast]}>
      <Text variant="control" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable label={toast.action.label} onPress={runToastAction} style={styles.button}>
          <Text variant="button" color={colors.brand}>
            {toast.action.label}
          </Text>
        </Touchable>
      )}
      <Touchable label="Dismiss message" onPress={hideToast} style={styles.button}>
        <XIcon color={colors.textSoft} size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.tiny,
    paddingLeft: space.card,
    borderRadius: radii.row,
    backgroundColor: colors.border,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  errorToast: { borderWidth: 1, borderColor: colors.error },
  message: { flex: 1, paddingVertical: space.small },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.small,
  },
});
