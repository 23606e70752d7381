import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
}));

it('stores a value so that a backup cannot move it to another phone', async () => {
  await secureStorage.setItem('evenpace.session', 'tokens');

  expect(setItemAsync).toHaveBeenCalledWith('evenpace.session', 'tokens', {
    keychainAccessible: 'this device only',
  });
});
