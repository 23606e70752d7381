import { TextInput } from 'react-native';

import { PickerSheet } from '@/services/PickerSheet';
import { createFakeFiles } from '@dev/fakes/createFakeFiles';
import { createFakeReminderScheduler } from '@dev/fakes/createFakeReminderScheduler';
import { createMemoryStorage } from '@dev/fakes/createMemoryStorage';

function TextDateTimePicker(props) {
  const renderInput = (value, onChange) => (
    <TextInput aria-label="Picker value" value={value} onChangeText={onChange} />
  );
  return <PickerSheet {...props} renderInput={renderInput} />;
}

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setIsOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** `dialog.confirm` is a mock that confirms, until a test says otherwise. */
export function createTestServices() {
  return {
    keyValueStorage: createMemoryStorage(),
    dialog: { confirm: jest.fn(async () => true) },
    DateTimePicker: TextDateTimePicker,
    network: createFakeNetwork(),
    files: createFakeFiles(),
    reminderScheduler: createFakeReminderScheduler(),
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
  };
}
