import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/createDeviceServices';
import { createNetwork } from '@/services/network';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserFiles } from './browser/browserFiles';
import { browserDialog, browserSystemSettings } from './browser/dialogs';
import { indexedDbStorage } from './browser/indexedDbStorage';
import { createFakeReminderScheduler } from './fakes/createFakeReminderScheduler';

function createBrowserServices() {
  return {
    keyValueStorage: indexedDbStorage,
    dialog: browserDialog,
    DateTimePicker: BrowserDateTimePicker,
    systemSettings: browserSystemSettings,
    network: createNetwork(),
    files: browserFiles,
    reminderScheduler: createFakeReminderScheduler(),
  };
}

export function createDevServices() {
  return Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();
}
