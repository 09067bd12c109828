import { openAccountStore } from '@/store/accountStore';
import { createDefaultPreferences } from '@/store/preferences';
import { listRecords } from '@/store/recordIndex';

import { createMemoryStorage } from './memoryStorage';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_TIME = '2026-06-01T10:00:00.000Z';

/** Opens a store on `items`. A second store on the same items is a restart, or another tab. */
export function openTestStore({
  items = new Map(),
  beforeWrite = undefined,
  storage = createMemoryStorage(items, beforeWrite),
  userId = TEST_USER_ID,
  getCurrentTime = () => new Date(TEST_TIME),
} = {}) {
  const defaults = { timeZone: 'UTC', unitDefault: 'mi', currencyDefault: 'USD' };
  const defaultPreferences = createDefaultPreferences(userId, defaults);
  return openAccountStore({ storage, userId, defaultPreferences, getCurrentTime });
}

export function toUpserts(entity, ...records) {
  return records.map((record) => ({ entity, record }));
}

export function getRecords(store, entity) {
  return listRecords(store.state.getState().records[entity]);
}

export function getRecordIds(store, entity) {
  return getRecords(store, entity).map(({ id }) => id);
}

/** Applies `entries` as the last page of a pull. */
export function deliverEntries(store, entries, { acknowledged = [], serverTime = TEST_TIME } = {}) {
  const request = store.createPageRequest();
  const page = { ...request, entries, cursor: `${request.since}+`, hasMore: false, serverTime };
  return store.applyPage(page, new Set(acknowledged));
}
