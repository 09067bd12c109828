import { createAccountDatabase } from '@/store/accountDatabase';
import type { AccountStore } from '@/store/accountStore';
import { PLACEHOLDER_TIMESTAMP } from '@/store/preferences';
import { listRestorableEntries } from '@/store/syncUpdates';
import type { User } from '@/types/records';

import { getUser, type Session } from '../api/auth';
import { createApiClient } from '../api/client';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { parseSession } from './savedSession';

const KEY_PREFIX = 'tappet/v1/expired-sessions/';

/** Notes whose data stays on the device. The refused token can still reveal a deleted account. */
export function rememberExpiredSession(storage: KeyValueStorage, session: Session): Promise<void> {
  return storage.setItem(KEY_PREFIX + session.user.id, JSON.stringify(session));
}

export async function clearAccount(storage: KeyValueStorage, userId: string): Promise<void> {
  await createAccountDatabase(storage, userId).clear();
  await storage.removeItem(KEY_PREFIX + userId);
}

async function moveRecords(
  storage: KeyValueStorage,
  previousUserId: string,
  store: AccountStore,
): Promise<void> {
  const entries = listRestorableEntries(
    await createAccountDatabase(storage, previousUserId).read(),
  );
  await store.adoptEntries(
    entries.filter(({ entity }) => entity !== 'reminderPrefs' && entity !== 'shareLinks'),
  );
  const preferences = entries.find(({ record }) => record.id === previousUserId);
  if (preferences?.entity === 'reminderPrefs' && !preferences.isDeleted) {
    const { id } = store.defaultPreferences;
    const record = { ...preferences.record, id, createdAt: PLACEHOLDER_TIMESTAMP };
    await store.saveChanges([{ entity: 'reminderPrefs', record }]);
  }
}

interface AdoptionOptions {
  storage: KeyValueStorage;
  apiUrl: string;
  user: User;
  store: AccountStore;
  requestSync(): void;
}

/**
 * A backup that predates an account does not contain it, so its address signs in with a new user
 * id. This moves that account's data to `store`, unless the rider had deleted the account.
 */
export async function adoptPreviousAccounts(options: AdoptionOptions): Promise<void> {
  const { storage, apiUrl, user, store, requestSync } = options;
  for (const text of await storage.getItems(await storage.getKeys(KEY_PREFIX))) {
    const session = parseSession(text);
    if (session?.user.email !== user.email || session.user.id === user.id) continue;
    const result = await getUser(createApiClient({ apiUrl, token: session.token }));
    const code = result.isOk ? null : result.error.code;
    if (code === 'session_expired') {
      await moveRecords(storage, session.user.id, store);
      requestSync();
    }
    if (code === 'session_expired' || code === 'account_deleted') {
      await clearAccount(storage, session.user.id);
    }
  }
}
