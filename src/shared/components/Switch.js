import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../theme';
import { GroupRow } from './GroupRow';
import { Touchable } from './Touchable';

function SwitchTrack({ isOn }) {
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

function getSwitchProps({ value, onChange }) {
  return { role: 'switch', 'aria-checked': value, hasHaptic: true, onPress: () => onChange(!value) };
}

export function Switch({ label, value, onChange }) {
  return (
    <Touchable label={label} style={styles.target} {...getSwitchProps({ value, onChange })}>
      <SwitchTrack isOn={value} />
    </Touchable>
  );
}

/** A GroupRow that is one switch across its whole width. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <GroupRow
      {...rowProps}
      {...getSwitchProps({ value, onChange })}
      accessory={<SwitchTrack isOn={value} />}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 50, padding: 2, borderRadius: radii.pill, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.text },
});
