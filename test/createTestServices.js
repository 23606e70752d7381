import { TextInput } from 'react-native';

import { createHttpClient } from '@/api/createHttpClient';
import { PickerSheet } from '@/services/PickerSheet';
import { createAccountServices } from '@dev/fakes/createAccountServices';
import { createFakeFiles } from '@dev/fakes/createFakeFiles';
import { createFakeReminderScheduler } from '@dev/fakes/createFakeReminderScheduler';
import { createFakeSecureStorage } from '@dev/fakes/createFakeSecureStorage';
import { createMemoryStorage } from '@dev/fakes/createMemoryStorage';
import { createFakeServer } from '@dev/fakes/server/createFakeServer';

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

/** A URL that is opened while nothing is subscribed waits for a subscriber, as at launch. */
function createFakeDeepLinks() {
  const pendingUrls = [];
  const queueUrl = (url) => pendingUrls.push(url);
  let deliverUrl = queueUrl;
  return {
    subscribe(listener) {
      deliverUrl = listener;
      pendingUrls.splice(0).forEach((url) => listener(url));
      return () => {
        deliverUrl = queueUrl;
      };
    },
    openUrl: (url) => deliverUrl(url),
  };
}

/**
 * `dialog.confirm` and `deviceLock.authenticateOwner` are mocks that succeed, until a test says otherwise.
 * `api` is the real client on `fakeServer`, which is unreachable while `network` is offline.
 */
export function createTestServices() {
  const network = createFakeNetwork();
  const fakeServer = createFakeServer();
  network.subscribe(fakeServer.setIsReachable);
  const httpClient = createHttpClient({ adapter: fakeServer.handleRequest });
  const secureStorage = createFakeSecureStorage(createMemoryStorage());

  return {
    ...createAccountServices({ httpClient, secureStorage }),
    fakeServer,
    secureStorage,
    deviceLock: {
      authenticateOwner: jest.fn(async () => 'authenticated'),
      setIsHiddenInAppSwitcher: jest.fn(async () => {}),
    },
    deepLinks: createFakeDeepLinks(),
    keyValueStorage: createMemoryStorage(),
    dialog: { confirm: jest.fn(async () => true) },
    DateTimePicker: TextDateTimePicker,
    network,
    files: createFakeFiles(),
    reminderScheduler: createFakeReminderScheduler(),
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
  };
}
