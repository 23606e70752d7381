import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/createDeviceServices';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserDialog, browserSystemSettings } from './browser/dialogs';
import { indexedDbStorage } from './browser/indexedDbStorage';

function createBrowserStandIns() {
  return {
    keyValueStorage: indexedDbStorage,
    dialog: browserDialog,
    DateTimePicker: BrowserDateTimePicker,
    systemSettings: browserSystemSettings,
  };
}

export function createDevServices() {
  return { ...createDeviceServices(), ...(Platform.OS === 'web' && createBrowserStandIns()) };
}
