import { StyleSheet, View } from 'react-native';

import { colors, getTint } from '../theme';

export function IconTile({ icon: Icon, color = colors.brand, size = 40 }) {
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: getTint(color) };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      <Icon color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
