import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import { Text } from './Text';

/** Renders nothing without a `message`. */
export function ErrorText({ message }) {
  // iOS has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <CircleAlertIcon color={colors.error} size={15} style={styles.icon} />
      <Text variant="caption" color={colors.error} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
