import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, space } from '../theme';
import { Text } from './Text';

export function LoadingIndicator({ label }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.brand} />
      <Text variant="caption" align="center" aria-live="polite">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: space.section,
  },
});
