import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '@/shared/theme';
import { combineDateAndTime, getLocalDate, getTimestampTime } from '@/shared/utils/dates';

import { PickerSheet } from './PickerSheet';

/**
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} title
 * @property {string} value `YYYY-MM-DD` or `HH:mm`, according to `mode`.
 * @property {(value: string) => void} onChange
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {(openPicker: () => void) => import('react').ReactNode} children Renders the trigger.
 */

function getNativeDateProps({ value, onChange, minimumDate, maximumDate }) {
  return {
    mode: 'date',
    value: combineDateAndTime(value, '12:00'),
    minimumDate: minimumDate && combineDateAndTime(minimumDate, '00:00'),
    maximumDate: maximumDate && combineDateAndTime(maximumDate, '23:59'),
    onValueChange: (_event, instant) => onChange(getLocalDate(instant)),
  };
}

/**
 * The time is exchanged in UTC. Hermes and the system can disagree on the local offset, after travel
 * or on a date before the zone's offset changed, and the picked time would shift by the difference.
 */
function getNativeTimeProps({ value, onChange }) {
  return {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event, instant) => onChange(getTimestampTime(instant.toISOString())),
  };
}

function getNativeProps(props) {
  return props.mode === 'date' ? getNativeDateProps(props) : getNativeTimeProps(props);
}

/** @param {DateTimePickerProps} props */
export function DateTimePicker(props) {
  // The Android component reopens its dialog whenever a prop changes, so the imperative API is used.
  if (Platform.OS === 'android') {
    return props.children(() =>
      DateTimePickerAndroid.open({ ...getNativeProps(props), onError: console.error }),
    );
  }

  const renderInput = (value, onChange) => (
    <NativeDateTimePicker
      {...getNativeProps({ ...props, value, onChange })}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="dark"
      accentColor={colors.brand}
      style={styles.picker}
    />
  );
  return <PickerSheet {...props} renderInput={renderInput} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
