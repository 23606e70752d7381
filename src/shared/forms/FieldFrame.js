import { StyleSheet, View } from 'react-native';

import { ErrorText, Text } from '../components';

/** Puts `label` above a control, and `error` or else `hint` beneath it. */
export function FieldFrame({ ref, label, hint, error, children }) {
  return (
    <View ref={ref} style={styles.field}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      <ErrorText message={error?.message} />
      {hint && !error && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
