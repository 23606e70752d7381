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

it.each([
  [true, preventScreenCaptureAsync],
  [false, allowScreenCaptureAsync],
])('sets the secure window flag to %s on Android only', async (isHidden, expectedFunction) => {
  await deviceLock.setIsHiddenInAppSwitcher(isHidden);

  expect(expectedFunction).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
