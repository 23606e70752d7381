import 'react-native-gesture-handler/jestSetup';

import { assertNoConsoleOutput, captureConsoleOutput } from './console';
import { setTimeZone } from './timeZone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', measurementSystem: 'metric' }],
  getCalendars: () => [
    { uses24hourClock: false, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
  ],
}));

// React Native defines these, and Jest's environment does not. A test calls the callback that it needs.
globalThis.requestIdleCallback = jest.fn();
globalThis.cancelIdleCallback = jest.fn();

beforeEach(captureConsoleOutput);

afterEach(() => {
  setTimeZone();
  assertNoConsoleOutput();
});
