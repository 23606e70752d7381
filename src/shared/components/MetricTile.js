import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Figure } from './Figure';
import { Text } from './Text';

/** A half-width card with one figure, and `children` beneath it. `label` states all of it in words. */
export function MetricTile({ title, value, unit, label, onPress, children }) {
  return (
    <Card label={label} onPress={onPress} style={styles.tile}>
      <Text variant="label">{title}</Text>
      <Figure value={value} unit={unit} />
      <View style={styles.detail}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6 },
  detail: { minHeight: 22, justifyContent: 'center' },
});
