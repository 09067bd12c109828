import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';

import { openAccountStore, type AccountStore } from '@/store/accountStore';
import { createDefaultPreferences } from '@/store/preferences';
import type { User } from '@/types/records';
import type { AppServices } from '@/types/services';

import { getAccountDefaults, getDeviceTimeZone } from '../accountDefaults';
import type { Session } from '../api/auth';
import { subscribeToConnectivity } from '../connectivity';
import { deviceStorage, requestPersistentStorage } from '../storage/deviceStorage';
import { systemScheduler } from '../sync/backoff';
import { openLiveUpdates } from '../sync/liveUpdates';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import { adoptPreviousAccounts } from './previousAccount';
import type { SessionManager } from './sessionManager';

export interface Account {
  store: AccountStore;
  engine: SyncEngine;
  /** The user when the account was opened. The session has the current one. */
  initialUser: User;
  /** Keeps the account in sync until the returned function is called. */
  start(): () => void;
}

interface AccountOptions {
  services: AppServices;
  sessionManager: SessionManager;
  session: Session;
  client: AxiosInstance;
}

/** Loads the signed-in account's data and connects it to the device's events. */
export async function openAccount(options: AccountOptions): Promise<Account> {
  const { services, sessionManager, session, client } = options;
  const { apiUrl } = services;
  const { token, user } = session;
  const store = await openAccountStore({
    storage: deviceStorage,
    userId: user.id,
    defaultPreferences: createDefaultPreferences(user.id, getAccountDefaults()),
    getCurrentTime: () => services.getCurrentTime(),
  });
  const engine = createSyncEngine({ store, client, scheduler: systemScheduler });
  const requestSync = (): void => void engine.syncNow();

  /** Each step that fails runs again when the app returns to the foreground or reconnects. */
  async function refreshAccount(): Promise<void> {
    await Promise.allSettled([
      adoptPreviousAccounts({ storage: deviceStorage, apiUrl, user, store, requestSync }),
      sessionManager.refreshUser(getDeviceTimeZone()),
      requestPersistentStorage(),
    ]);
  }

  function start(): () => void {
    const connectLiveUpdates = (): (() => void) =>
      openLiveUpdates({ apiUrl, token, scheduler: systemScheduler, requestSync });
    const stopEngine = engine.start();
    let closeLiveUpdates = connectLiveUpdates();
    let wasConnected = true;
    void refreshAccount();

    function resume(): void {
      // A socket can die without a close event while the app is suspended or the network is down.
      closeLiveUpdates();
      closeLiveUpdates = connectLiveUpdates();
      void refreshAccount();
    }

    const unsubscribeFromConnectivity = subscribeToConnectivity((isConnected) => {
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      engine.setConnected(isConnected);
      if (isConnected) resume();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      requestSync();
      resume();
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
      closeLiveUpdates();
      stopEngine();
    };
  }

  return { store, engine, initialUser: user, start };
}
