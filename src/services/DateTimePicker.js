import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '@/shared/theme';
import { combineDateAndTime, getLocalDate, getLocalTime } from '@/shared/utils/dates';

import { PickerSheet } from './PickerSheet';

/** A date without a daylight saving transition, so that every time of day exists on it. */
const TIME_PICKER_DATE = '2001-01-15';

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

function getNativeProps({ mode, value, onChange, minimumDate, maximumDate }) {
  const isDate = mode === 'date';
  return {
    mode,
    value: isDate ? combineDateAndTime(value, '12:00') : combineDateAndTime(TIME_PICKER_DATE, value),
    minimumDate: minimumDate && combineDateAndTime(minimumDate, '00:00'),
    maximumDate: maximumDate && combineDateAndTime(maximumDate, '23:59'),
    onValueChange: (_event, instant) => onChange(isDate ? getLocalDate(instant) : getLocalTime(instant)),
  };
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
