import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
}));

it('stores a value so that a backup cannot move it to another phone', async () => {
  await secureStorage.setItem('evenpace.session', 'tokens');

  expect(setItemAsync).toHaveBeenCalledWith('evenpace.session', 'tokens', {
    keychainAccessible: 'this device only',
  });
});

it('reads the value of a key', async () => {
  getItemAsync.mockImplementation(async (key) => `value of ${key}`);

  expect(await secureStorage.getItem('evenpace.session')).toBe('value of evenpace.session');
});

it('removes a key', async () => {
  await secureStorage.removeItem('evenpace.session');

  expect(deleteItemAsync).toHaveBeenCalledWith('evenpace.session', expect.anything());
});
