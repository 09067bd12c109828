import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAsyncStorageAdapter } from './asyncStorageAdapter';
import type { KeyValueStorage } from './keyValueStorage';

export const deviceStorage: KeyValueStorage = createAsyncStorageAdapter(AsyncStorage);

/** Phones never evict an app's storage, so only the browser has something to request. */
export async function requestPersistentStorage(): Promise<void> {}
