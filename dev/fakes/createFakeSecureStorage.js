/** Keeps the values in `keyValueStorage`, unencrypted. */
export function createFakeSecureStorage(keyValueStorage) {
  return {
    getItem: (key) => keyValueStorage.getItem(key),
    setItem: (key, value) => keyValueStorage.setItem(key, value),
    removeItem: (key) => keyValueStorage.multiRemove([key]),
  };
}
