/** The part of AsyncStorage that the app uses, on a Map that is exposed as `items`. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    setItem: async (key, value) => {
      items.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
