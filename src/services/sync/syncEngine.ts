import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStore } from '@/store/accountStore';
import { listPushableEntries } from '@/store/queue';

import { toApiFailure, type ApiResult } from '../api/result';
import { createSerialQueue } from '../serialQueue';
import { createBackoff, type Scheduler } from './backoff';
import { createSyncProtocol } from './syncProtocol';

export interface SyncActivity {
  /** The device has no network, or the server did not answer. */
  isOffline: boolean;
  isSyncing: boolean;
  /** The last sync failed for a reason other than being offline. */
  hasFailed: boolean;
}

export interface SyncEngine {
  activity: StoreApi<SyncActivity>;
  /** Resolves after a push and a pull that both started after the call. It never rejects. */
  syncNow(): Promise<ApiResult<void>>;
  setConnected(isConnected: boolean): void;
  /** Syncs, and keeps retrying failures until the returned function is called. */
  start(): () => void;
}

interface SyncEngineOptions {
  store: AccountStore;
  client: AxiosInstance;
  scheduler: Scheduler;
}

/** Decides when the sync protocol runs: one run at a time, with retries. */
export function createSyncEngine({ store, client, scheduler }: SyncEngineOptions): SyncEngine {
  const activity = createStore<SyncActivity>(() => ({
    isOffline: false,
    isSyncing: false,
    hasFailed: false,
  }));
  const runProtocol = createSyncProtocol(store, client);
  const runSerially = createSerialQueue();
  const backoff = createBackoff(scheduler, syncNow);
  let waitingSync: Promise<ApiResult<void>> | null = null;
  let isStarted = false;

  function scheduleRetryOrReset(hasFailed: boolean): void {
    const hasWork = hasFailed || listPushableEntries(store.state.getState()).length > 0;
    if (isStarted && hasWork) backoff.scheduleRetry();
    else backoff.reset();
  }

  async function runSync(): Promise<ApiResult<void>> {
    waitingSync = null;
    activity.setState({ isSyncing: true });
    const error = await runProtocol().catch(toApiFailure);
    const isOffline = error?.code === 'offline';
    activity.setState({ isSyncing: false, isOffline, hasFailed: error !== null && !isOffline });
    scheduleRetryOrReset(error !== null);
    return error ? { isOk: false, error } : { isOk: true, value: undefined };
  }

  function syncNow(): Promise<ApiResult<void>> {
    waitingSync ??= runSerially(runSync);
    return waitingSync;
  }

  function setConnected(isConnected: boolean): void {
    if (!isConnected) activity.setState({ isOffline: true });
    void syncNow();
  }

  function start(): () => void {
    isStarted = true;
    // The tab that saved normally pushes. The retry covers one that was closed before it could.
    const unsubscribe = store.followOtherTabs(() => {
      const { isOffline, hasFailed } = activity.getState();
      if (!isOffline && !hasFailed) scheduleRetryOrReset(false);
    });
    void syncNow();
    return () => {
      isStarted = false;
      unsubscribe();
      backoff.reset();
    };
  }

  return { activity, syncNow, setConnected, start };
}
