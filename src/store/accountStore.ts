import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiFailure } from '@/services/api/result';
import { createSerialQueue } from '@/services/serialQueue';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';
import type { Change, ReminderPrefs } from '@/types/records';

import { createAccountDatabase, type StoredSnapshot } from './accountDatabase';
import { deriveAccountState, EMPTY_ACCOUNT_STATE, type AccountState } from './accountState';
import { createDiscardUpdate, createRestampUpdate, createSaveUpdate } from './editUpdates';
import type { Entry } from './entries';
import type { Snapshot, Update } from './snapshot';
import { createPageUpdate, createRequeueUpdate, type Page, type PageRequest } from './syncUpdates';

/** Stamps run ahead of the clock by 1 ms per record. A larger lead means that the clock was reset. */
const MAXIMUM_STAMP_LEAD_MS = 60_000;

/** One account's records. Each write is atomic, and rejects without effect when storage fails. */
export interface AccountStore {
  state: StoreApi<AccountState>;
  defaultPreferences: ReminderPrefs;
  saveChanges(changes: readonly Change[]): Promise<void>;
  /** Undoes the `RejectedChange` with this id. */
  discardChange(id: string): Promise<void>;
  /** Caches records that an endpoint other than sync returned. */
  cacheEntries(entries: readonly Entry[]): Promise<void>;
  /** Queues entries with their own `updatedAt`, unless their records have a queued edit. */
  adoptEntries(entries: readonly Entry[]): Promise<void>;
  dropEntry(id: string): Promise<void>;
  restampEntries(versions: ReadonlySet<string>): Promise<void>;
  createPageRequest(): PageRequest;
  /** Resolves to true when the cache has reached the end of the server's changes. */
  applyPage(page: Page, acknowledgedVersions: ReadonlySet<string>): Promise<boolean>;
  /** Queues the whole cache, because the server does not know `unknownCursor`. */
  requeueCache(unknownCursor: string): Promise<void>;
  /** Sets the error of each version, or clears it for null. */
  setPushErrors(errors: ReadonlyMap<string, ApiFailure | null>): void;
  /** Reads what other browser tabs have committed. */
  refresh(): Promise<void>;
  /** Refreshes, then calls `listener`, after each commit of another tab. */
  followOtherTabs(listener: () => void): () => void;
}

interface AccountStoreOptions {
  storage: KeyValueStorage;
  userId: string;
  defaultPreferences: ReminderPrefs;
  getCurrentTime(): Date;
}

export async function openAccountStore(options: AccountStoreOptions): Promise<AccountStore> {
  const { storage, userId, defaultPreferences, getCurrentTime } = options;
  const database = createAccountDatabase(storage, userId);
  const runSerially = createSerialQueue();
  let snapshot = await database.open();
  let lastStamp = 0;
  const state = createStore(() => deriveAccountState(EMPTY_ACCOUNT_STATE, snapshot, new Map()));
  const editContext = { createStamp, defaultPreferences };

  function createStamp(): number {
    const now = getCurrentTime().getTime() + snapshot.metadata.clockOffsetMs;
    lastStamp = lastStamp - now > MAXIMUM_STAMP_LEAD_MS ? now : Math.max(now, lastStamp + 1);
    return lastStamp;
  }

  function publishSnapshot(nextSnapshot: StoredSnapshot): void {
    if (nextSnapshot === snapshot) return;
    snapshot = nextSnapshot;
    state.setState((previous) => deriveAccountState(previous, snapshot, previous.pushErrors));
  }

  /**
   * Commits the result of `createUpdate`, which runs again if another tab commits first. Resolves
   * to the committed update, or to null when `createUpdate` returns null.
   */
  function transact(createUpdate: (current: Snapshot) => Update | null): Promise<Update | null> {
    return runSerially(async () => {
      for (;;) {
        const update = createUpdate(snapshot);
        if (!update) return null;
        const committedSnapshot = await database.write(snapshot, update);
        publishSnapshot(committedSnapshot ?? (await database.read(snapshot)));
        if (committedSnapshot) return update;
      }
    });
  }

  function refresh(): Promise<void> {
    return runSerially(async () => publishSnapshot(await database.read(snapshot)));
  }

  function indexEntries(entries: readonly Entry[]): Map<string, Entry> {
    return new Map(entries.map((entry) => [entry.record.id, entry]));
  }

  return {
    state,
    defaultPreferences,
    refresh,
    async saveChanges(changes) {
      await transact((current) => createSaveUpdate(current, changes, editContext));
    },
    async discardChange(id) {
      await transact((current) => createDiscardUpdate(current, id, editContext));
    },
    async cacheEntries(entries) {
      await transact(({ cache }) => {
        const newEntries = entries.filter(({ record }) => {
          const cached = cache.entries.get(record.id);
          return !cached || (!cached.isDeleted && cached.record.updatedAt <= record.updatedAt);
        });
        return { cache: { entries: indexEntries(newEntries) } };
      });
    },
    async adoptEntries(entries) {
      await transact(({ queue }) => {
        const newEntries = entries.filter(({ record }) => !queue.entries.has(record.id));
        return { queue: { entries: indexEntries(newEntries) } };
      });
    },
    async dropEntry(id) {
      await transact(() => ({ queue: { entries: new Map([[id, null]]) } }));
    },
    async restampEntries(versions) {
      await transact((current) => createRestampUpdate(current, versions, editContext));
    },
    createPageRequest: () => ({ since: snapshot.metadata.cursor, requestedAt: getCurrentTime() }),
    async applyPage(page, acknowledgedVersions) {
      const context = { ...editContext, acknowledgedVersions, receivedAt: getCurrentTime() };
      // A page is stale when another tab has moved the cursor since the request.
      const update = await transact((current) =>
        current.metadata.cursor === page.since ? createPageUpdate(current, page, context) : null,
      );
      return update?.metadata?.lastSyncedAt !== undefined;
    },
    async requeueCache(unknownCursor) {
      await transact((current) =>
        current.metadata.cursor === unknownCursor ? createRequeueUpdate(current) : null,
      );
    },
    setPushErrors(errors) {
      const pushErrors = new Map(state.getState().pushErrors);
      errors.forEach((error, version) => {
        if (error) pushErrors.set(version, error);
        else pushErrors.delete(version);
      });
      if (pushErrors.size === 0 && state.getState().pushErrors.size === 0) return;
      state.setState((previous) => deriveAccountState(previous, snapshot, pushErrors));
    },
    followOtherTabs(listener) {
      // After a failed read, the next sync or save reads again and reports the failure.
      return storage.subscribe(() => void refresh().then(listener, () => undefined));
    },
  };
}
