import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

/** Returns the props that reached the platform's picker. */
function openPicker(props) {
  render(
    <DateTimePicker title="When" {...props}>
      {(open) => <Button title="Open" onPress={open} />}
    </DateTimePicker>,
  );
  fireEvent.press(screen.getByRole('button'));
  return (Platform.OS === 'ios' ? NativeDateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

/** Opens the picker, confirms `instant`, and returns the values that were passed to `onChange`. */
function pickInstant(props, instant) {
  const onChange = jest.fn();
  const { onValueChange } = openPicker({ ...props, onChange });
  act(() => onValueChange({}, instant));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return onChange.mock.calls.flat();
}

it('reports a picked date as the local date', () => {
  const values = pickInstant({ mode: 'date', value: '2027-01-11' }, new Date('2027-01-05T23:30'));

  expect(values).toEqual(['2027-01-05']);
});

it('passes a time to the system in UTC', () => {
  const nativeProps = openPicker({ mode: 'time', value: '08:00' });

  expect(nativeProps).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T08:00:00Z') });
});

it('reads a picked time in UTC', () => {
  const values = pickInstant({ mode: 'time', value: '08:00' }, new Date('2000-01-01T23:30:00Z'));

  expect(values).toEqual(['23:30']);
});

it('allows the whole of the maximum date', () => {
  const { maximumDate } = openPicker({ mode: 'date', value: '2027-01-11', maximumDate: '2027-01-11' });

  expect(maximumDate).toEqual(new Date('2027-01-11T23:59'));
});
