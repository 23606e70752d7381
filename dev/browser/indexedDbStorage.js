import { delMany, get, getMany, keys, set } from 'idb-keyval';

/** In a browser AsyncStorage holds about 5 MB, which five years of logs and a restore exceed. */
export const indexedDbStorage = {
  getAllKeys: () => keys(),
  getItem: async (key) => (await get(key)) ?? null,
  multiGet: async (requestedKeys) =>
    (await getMany(requestedKeys)).map((value, index) => [requestedKeys[index], value ?? null]),
  setItem: (key, value) => set(key, value),
  multiRemove: (removedKeys) => delMany(removedKeys),
};
