import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApi } from '@/api/createApi';
import { createHttpClient } from '@/api/createHttpClient';
import { createQueryClient } from '@/api/createQueryClient';

import { DateTimePicker } from './DateTimePicker';
import { deepLinks } from './deepLinks';
import { deviceLock } from './deviceLock';
import { dialog } from './dialog';
import { files } from './files';
import { createNetwork } from './network';
import { createReminderScheduler } from './reminderScheduler';
import { secureStorage } from './secureStorage';
import { createSubscriptionService } from './subscriptions';
import { systemSettings } from './systemSettings';

/** @typedef {ReturnType<typeof createDeviceServices>} Services */

export function createDeviceServices() {
  const httpClient = createHttpClient({ baseUrl: process.env.EXPO_PUBLIC_API_URL });
  const api = createApi({ httpClient, secureStorage });
  return {
    api,
    queryClient: createQueryClient(),
    subscriptions: createSubscriptionService(api),
    keyValueStorage: AsyncStorage,
    secureStorage,
    deviceLock,
    deepLinks,
    dialog,
    DateTimePicker,
    network: createNetwork(),
    systemSettings,
    files,
    reminderScheduler: createReminderScheduler(),
  };
}
