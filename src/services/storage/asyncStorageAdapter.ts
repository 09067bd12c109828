import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '../serialQueue';
import type { Commit, KeyValueStorage, StorageItem } from './keyValueStorage';

export type AsyncStorageBackend = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Adapts AsyncStorage, whose `multiSet` writes entry by entry on iOS. */
export function createAsyncStorageAdapter(backend: AsyncStorageBackend): KeyValueStorage {
  // A phone runs one process, so serial writes make the comparison in `commit` atomic.
  const runSerially = createSerialQueue();

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await backend.multiRemove(keys);
  }

  async function addItems(items: StorageItem[]): Promise<void> {
    try {
      if (items.length > 0) await backend.multiSet(items);
    } catch (error) {
      // On a full device, a partial write must not keep the last free space.
      await removeKeys(items.map(([key]) => key));
      throw error;
    }
  }

  async function applyCommit(commit: Commit): Promise<boolean> {
    if ((await backend.getItem(commit.key)) !== commit.expectedValue) return false;
    await addItems(commit.addedItems);
    await backend.setItem(commit.key, commit.value);
    // The commit has taken effect, so a failed removal must not report it as failed.
    await removeKeys(commit.removedKeys).catch(() => undefined);
    return true;
  }

  return {
    getItem: (key) => backend.getItem(key),
    async getItems(keys) {
      const values = new Map(keys.length > 0 ? await backend.multiGet(keys) : []);
      return keys.map((key) => values.get(key) ?? null);
    },
    getKeys: async (prefix) => (await backend.getAllKeys()).filter((key) => key.startsWith(prefix)),
    setItem: (key, value) => runSerially(() => backend.setItem(key, value)),
    removeItem: (key) => runSerially(() => removeKeys([key])),
    removeItems: (keys) => runSerially(() => removeKeys(keys)),
    commit: (commit) => runSerially(() => applyCommit(commit)),
    subscribe: () => () => undefined,
  };
}
