import { StyleSheet, View } from 'react-native';

import { colors, getTint, radii } from '../theme';
import { Text } from './Text';

export function Badge({ label, color = colors.textSoft }) {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
      <Text variant="small" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.badge },
});
