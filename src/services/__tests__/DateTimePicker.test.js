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

it.each([
  ['date', '2027-01-11', '2027-01-05'],
  ['time', '08:00', '23:30'],
])('reports the picked %s in local terms', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  const { onValueChange } = openPicker({ mode, value, onChange });

  act(() => onValueChange({}, new Date('2027-01-05T23:30')));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([[expectedValue]]);
});

it('allows the whole of the maximum date', () => {
  const { maximumDate } = openPicker({ mode: 'date', value: '2027-01-11', maximumDate: '2027-01-11' });

  expect(maximumDate).toEqual(new Date('2027-01-11T23:59'));
});
