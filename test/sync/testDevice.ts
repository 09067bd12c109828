import { createApiClient } from '@/services/api/client';
import { createSyncEngine } from '@/services/sync/syncEngine';

import { getRecordIds, getRecords, openTestStore, toUpserts } from './testStore';

/** Holds each timer until the test runs it. */
export function createManualScheduler() {
  const callbacks = new Set<() => void>();
  return {
    callbacks,
    schedule(callback) {
      const timer = () => {
        callbacks.delete(timer);
        return callback();
      };
      callbacks.add(timer);
      return () => void callbacks.delete(timer);
    },
    getRandomNumber: () => 0,
  };
}

/** The app's store and sync engine, connected to the server at `apiUrl`. */
export async function openTestDevice(
  apiUrl,
  session,
  { client = createApiClient({ apiUrl, token: session.token }), ...storeOptions } = {},
) {
  const userId = session.user.id;
  const store = await openTestStore({ userId, getCurrentTime: () => new Date(), ...storeOptions });
  const scheduler = createManualScheduler();
  const engine = createSyncEngine({ store, client, scheduler });
  return {
    store,
    engine,
    client,
    scheduler,
    getState: () => store.state.getState(),
    getRecords: (entity) => getRecords(store, entity),
    getRecordIds: (entity) => getRecordIds(store, entity),
    save: (entity, ...records) => store.saveChanges(toUpserts(entity, ...records)),
    remove: (entity, deletedId) => store.saveChanges([{ entity, deletedId }]),
    async sync() {
      const result = await engine.syncNow();
      if (!result.isOk) throw new Error(`The sync failed: ${JSON.stringify(result.error)}`);
    },
  };
}

/** What a newly signed-in device receives. */
export async function openSyncedDevice(apiUrl, session, options = {}) {
  const device = await openTestDevice(apiUrl, session, options);
  await device.sync();
  return device;
}
