import AsyncStorage from '@react-native-async-storage/async-storage';

import { DateTimePicker } from './DateTimePicker';
import { dialog } from './dialog';
import { createNetwork } from './network';
import { systemSettings } from './systemSettings';

/** @typedef {ReturnType<typeof createDeviceServices>} Services */

export function createDeviceServices() {
  return {
    keyValueStorage: AsyncStorage,
    dialog,
    DateTimePicker,
    network: createNetwork(),
    systemSettings,
  };
}
