import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components';
import { space } from '@/shared/theme';

/** Sits directly beneath a password field. */
export function ForgotPasswordButton({ onPress }) {
  return <Button variant="plain" label="Forgot password?" onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginTop: -space.gap, marginBottom: -space.tiny, paddingHorizontal: 0 },
});
