import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors, surfaceStyles } from '../theme';

/** The same paths as assets/mark.svg, from which the app icons are rendered. */
const WAVES = [
  { color: colors.brand, path: 'M23 31Q36.5 21.5 50 31T77 31' },
  { color: colors.medication, path: 'M23 50Q36.5 40.5 50 50Q55 53.5 60 54.4' },
  { color: colors.water, path: 'M23 69Q36.5 59.5 50 69T77 69' },
];

export function BrandMark({ size }) {
  return (
    <View aria-hidden style={[styles.tile, { borderRadius: size / 4 }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {WAVES.map(({ color, path }) => (
          <Path key={color} d={path} stroke={color} strokeWidth={9} strokeLinecap="round" fill="none" />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...surfaceStyles.card, alignSelf: 'center' },
});
