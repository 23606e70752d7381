import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createHttpClient } from '@/api/createHttpClient';
import { createDeviceServices } from '@/services/createDeviceServices';
import { deepLinks } from '@/services/deepLinks';
import { createNetwork } from '@/services/network';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserDeviceLock } from './browser/browserDeviceLock';
import { browserFiles } from './browser/browserFiles';
import { browserDialog, browserSystemSettings } from './browser/dialogs';
import { indexedDbStorage } from './browser/indexedDbStorage';
import { createAccountServices } from './fakes/createAccountServices';
import { createFakeReminderScheduler } from './fakes/createFakeReminderScheduler';
import { createFakeSecureStorage } from './fakes/createFakeSecureStorage';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';

/** The development server runs on the computer that serves the bundle. */
function getApiUrl() {
  const { hostname } =
    Platform.OS === 'web' ? window.location : new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}

function createBrowserServices() {
  return {
    keyValueStorage: indexedDbStorage,
    secureStorage: createFakeSecureStorage(indexedDbStorage),
    deviceLock: browserDeviceLock,
    deepLinks,
    dialog: browserDialog,
    DateTimePicker: BrowserDateTimePicker,
    systemSettings: browserSystemSettings,
    network: createNetwork(),
    files: browserFiles,
    reminderScheduler: createFakeReminderScheduler(),
  };
}

export function createDevServices() {
  const services = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();
  const httpClient = createHttpClient({ baseUrl: getApiUrl() });
  return { ...services, ...createAccountServices({ httpClient, secureStorage: services.secureStorage }) };
}
