import { createStore, del, delMany, get, getMany, keys, promisifyRequest, set } from 'idb-keyval';

import type { Commit, KeyValueStorage } from './keyValueStorage';

const database = createStore('tappet', 'items');
const commitChannel = new BroadcastChannel('tappet-commits');

/** One IndexedDB transaction is atomic across tabs and, unlike Web Locks, works without HTTPS. */
function applyCommit(commit: Commit): Promise<boolean> {
  return database('readwrite', async (items) => {
    const storedValue = await promisifyRequest<string | undefined>(items.get(commit.key));
    if ((storedValue ?? null) !== commit.expectedValue) return false;
    commit.addedItems.forEach(([key, value]) => items.put(value, key));
    items.put(commit.value, commit.key);
    commit.removedKeys.forEach((key) => items.delete(key));
    await promisifyRequest(items.transaction);
    commitChannel.postMessage(commit.key);
    return true;
  });
}

export const deviceStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  getItems: async (itemKeys) =>
    (await getMany<string | undefined>(itemKeys, database)).map((value) => value ?? null),
  getKeys: async (prefix) => (await keys<string>(database)).filter((key) => key.startsWith(prefix)),
  setItem: (key, value) => set(key, value, database),
  removeItem: (key) => del(key, database),
  removeItems: (itemKeys) => delMany(itemKeys, database),
  commit: applyCommit,
  subscribe(listener) {
    commitChannel.addEventListener('message', listener);
    return () => commitChannel.removeEventListener('message', listener);
  },
};

/** Asks the browser not to evict the data. `navigator.storage` exists only in a secure context. */
export async function requestPersistentStorage(): Promise<void> {
  await navigator.storage?.persist?.();
}
