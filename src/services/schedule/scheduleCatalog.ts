import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand';

import { type CatalogVersion, fetchScheduleCatalog } from '../api/schedules';
import { deviceStorage } from '../storage/deviceStorage';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { parseJson } from '../storage/parseJson';

const STORAGE_KEY = 'tappet.v1.scheduleCatalog';

export interface CatalogState extends CatalogVersion {
  /** `missing` means that nothing is cached and the download failed. */
  status: 'loading' | 'ready' | 'missing';
}

export interface ScheduleCatalog {
  state: StoreApi<CatalogState>;
  /** Shows the cached catalog, then revalidates it. Resolves to whether the server answered. */
  refresh(client: AxiosInstance): Promise<boolean>;
}

export function createScheduleCatalog(storage: KeyValueStorage): ScheduleCatalog {
  const state = createStore<CatalogState>(() => ({ status: 'loading', eTag: null, templates: [] }));

  // A cache that cannot be read or written costs only a download, so its errors are ignored.
  async function loadCache(): Promise<void> {
    const text = await storage.getItem(STORAGE_KEY).catch(() => null);
    const cached = parseJson<CatalogVersion>(text, ({ templates }) => Array.isArray(templates));
    if (cached) state.setState({ ...cached, status: 'ready' });
  }

  async function refresh(client: AxiosInstance): Promise<boolean> {
    if (state.getState().status === 'loading') await loadCache();
    const result = await fetchScheduleCatalog(client, state.getState().eTag);
    if (result.isOk && result.value) {
      await storage.setItem(STORAGE_KEY, JSON.stringify(result.value)).catch(() => undefined);
      state.setState({ ...result.value, status: 'ready' });
    }
    if (state.getState().status === 'loading') state.setState({ status: 'missing' });
    return result.isOk;
  }

  return { state, refresh };
}

/** The catalog is public, so every account on the device shares it. */
export const scheduleCatalog = createScheduleCatalog(deviceStorage);
