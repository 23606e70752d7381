import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { allowConsoleError } from '@test/console';

import { deviceLock } from '../deviceLock';
import { isSystemPromptOpen } from '../systemPrompts';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const PASSCODE_LEVEL = 1;

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(PASSCODE_LEVEL);
});

it.each([
  [{ success: true }, 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'refused'],
  [{ success: false, error: 'not_available' }, 'refused'],
])('reports %j on a phone with a passcode as %s', async (nativeResult, expectedResult) => {
  authenticateAsync.mockResolvedValue(nativeResult);

  expect(await deviceLock.authenticateOwner('Unlock')).toBe(expectedResult);
});

it('reports a phone without a screen lock as unavailable', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);

  expect(await deviceLock.authenticateOwner('Unlock')).toBe('unavailable');
});

it('reports a native error as refused', async () => {
  allowConsoleError(/Missing activity/);
  authenticateAsync.mockRejectedValue(new Error('Missing activity'));

  expect(await deviceLock.authenticateOwner('Unlock')).toBe('refused');
});

it('authenticates as a system prompt', async () => {
  authenticateAsync.mockImplementation(async () => ({ success: isSystemPromptOpen() }));

  expect(await deviceLock.authenticateOwner('Unlock')).toBe('authenticated');
});

describe('the secure window flag', () => {
  const isSetOnThisPlatform = Platform.select({ android: true, ios: false });
  let isFlagSet;

  // Like the library, the mock sets the flag only if it has not done so since the flag was last cleared.
  beforeEach(() => {
    let isPrevented = false;
    isFlagSet = false;
    preventScreenCaptureAsync.mockImplementation(async () => {
      if (!isPrevented) isFlagSet = true;
      isPrevented = true;
    });
    allowScreenCaptureAsync.mockImplementation(async () => {
      isFlagSet = false;
      isPrevented = false;
    });
  });

  it('is set on Android only', async () => {
    await deviceLock.setIsHiddenInAppSwitcher(true);

    expect(isFlagSet).toBe(isSetOnThisPlatform);
  });

  it('is set again on the window of a recreated activity', async () => {
    await deviceLock.setIsHiddenInAppSwitcher(true);
    isFlagSet = false;

    await deviceLock.setIsHiddenInAppSwitcher(true);

    expect(isFlagSet).toBe(isSetOnThisPlatform);
  });

  it('is cleared when the app is no longer hidden', async () => {
    await deviceLock.setIsHiddenInAppSwitcher(true);

    await deviceLock.setIsHiddenInAppSwitcher(false);

    expect(isFlagSet).toBe(false);
  });
});
