import { createAsyncStorageAdapter } from '@/services/storage/asyncStorageAdapter';

/**
 * The phone's storage adapter over a Map. Like AsyncStorage on iOS, it writes entry by entry.
 * `beforeWrite(key, value)` runs before each write or removal, and fails it by throwing.
 */
export function createMemoryStorage(items = new Map(), beforeWrite = (_key, _value) => {}) {
  async function setItem(key, value) {
    beforeWrite(key, value);
    items.set(key, value);
  }

  return createAsyncStorageAdapter({
    setItem,
    getItem: async (key) => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    async multiSet(entries) {
      for (const [key, value] of entries) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        beforeWrite(key, null);
        items.delete(key);
      }
    },
  });
}

export function findKeys(items, pattern) {
  return [...items.keys()].filter((key) => pattern.test(key));
}
