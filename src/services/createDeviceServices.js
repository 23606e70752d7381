import AsyncStorage from '@react-native-async-storage/async-storage';

import { DateTimePicker } from './DateTimePicker';
import { dialog } from './dialog';
import { files } from './files';
import { createNetwork } from './network';
import { createReminderScheduler } from './reminderScheduler';
import { systemSettings } from './systemSettings';

/** @typedef {ReturnType<typeof createDeviceServices>} Services */

export function createDeviceServices() {
  return {
    keyValueStorage: AsyncStorage,
    dialog,
    DateTimePicker,
    network: createNetwork(),
    systemSettings,
    files,
    reminderScheduler: createReminderScheduler(),
  };
}
