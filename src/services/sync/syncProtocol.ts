import type { AxiosInstance } from 'axios';

import type { AccountStore } from '@/store/accountStore';
import { getVersion, type Entry } from '@/store/entries';
import { listPushableEntries } from '@/store/queue';

import type { ApiFailure } from '../api/result';
import { revokeShareLink } from '../api/shareLinks';
import { pullChanges, pushChanges } from '../api/sync';
import { decodeChanges, encodeChanges, takePushBatch } from './wireFormat';

/** Bounds the rounds of one sync. Whatever is still queued waits for the next. */
const MAXIMUM_ROUND_COUNT = 5;
const CONNECTION_FAILURES: ApiFailure['code'][] = ['offline', 'session_expired', 'account_deleted'];

/**
 * Returns a function that pushes the queue and pulls until the cache is current. It resolves to
 * the failure, or to null, and rejects when the storage fails. Calls must not overlap.
 */
export function createSyncProtocol(
  store: AccountStore,
  client: AxiosInstance,
): () => Promise<ApiFailure | null> {
  /** Versions that the server has answered for, and that the next pull must deliver. */
  const acknowledgedVersions = new Set<string>();
  /** Versions rejected during this sync. A missing parent may arrive before the next one. */
  const rejectedVersions = new Set<string>();
  /** Versions that the server found to be in the future. */
  const versionsAhead = new Set<string>();

  function listUnsentEntries(): Entry[] {
    return listPushableEntries(store.state.getState()).filter((entry) => {
      const version = getVersion(entry);
      return !acknowledgedVersions.has(version) && !rejectedVersions.has(version);
    });
  }

  async function pushBatch(batch: Entry[]): Promise<ApiFailure | null> {
    const result = await pushChanges(client, encodeChanges(batch));
    if (!result.isOk) return result.error;
    const resultsById = new Map(result.value.results.map((item) => [item.id, item]));
    const errors = new Map<string, ApiFailure | null>();
    for (const entry of batch) {
      const version = getVersion(entry);
      const error = resultsById.get(entry.record.id)?.error ?? null;
      (error ? rejectedVersions : acknowledgedVersions).add(version);
      if (error?.code === 'clock_ahead') versionsAhead.add(version);
      else errors.set(version, error);
    }
    store.setPushErrors(errors);
    return null;
  }

  /** A share link is queued only when a restored backup may have undone its revocation. */
  async function pushRevocation(entry: Entry): Promise<ApiFailure | null> {
    const result = await revokeShareLink(client, entry.record.id);
    if (!result.isOk && result.error.code !== 'not_found') return result.error;
    await store.dropEntry(entry.record.id);
    return null;
  }

  async function pushQueue(): Promise<ApiFailure | null> {
    const entries = listUnsentEntries();
    for (const entry of entries.filter(({ entity }) => entity === 'shareLinks')) {
      const failure = await pushRevocation(entry);
      if (failure) return failure;
    }
    let remainingEntries = entries.filter(({ entity }) => entity !== 'shareLinks');
    while (remainingEntries.length > 0) {
      const batch = takePushBatch(remainingEntries);
      const failure = await pushBatch(batch);
      if (failure) return failure;
      remainingEntries = remainingEntries.slice(batch.length);
    }
    return null;
  }

  async function pullPages(): Promise<ApiFailure | null> {
    let isCurrent = false;
    while (!isCurrent) {
      const request = store.createPageRequest();
      const result = await pullChanges(client, request.since);
      if (result.isOk) {
        const page = { ...request, ...result.value, entries: decodeChanges(result.value.changes) };
        isCurrent = await store.applyPage(page, acknowledgedVersions);
      } else if (result.error.code === 'cursor_unknown' && request.since !== null) {
        await store.requeueCache(request.since);
        acknowledgedVersions.clear();
      } else {
        return result.error;
      }
    }
    // An acknowledged entry that was not delivered is still queued, and is pushed again.
    acknowledgedVersions.clear();
    // The pull has corrected the clock, and cached the versions that the new stamps must follow.
    if (versionsAhead.size > 0) await store.restampEntries(versionsAhead);
    versionsAhead.clear();
    return null;
  }

  return async function runSync() {
    rejectedVersions.clear();
    // The first pull must be on its way while the first screen renders, so it awaits no storage.
    // Storing its page reads what another tab has committed.
    if (store.createPageRequest().since !== null) await store.refresh();
    for (let round = 0; round < MAXIMUM_ROUND_COUNT; round++) {
      const pushFailure = await pushQueue();
      if (pushFailure && CONNECTION_FAILURES.includes(pushFailure.code)) return pushFailure;
      // A push that the server cannot handle must not keep other devices' changes away.
      const failure = (await pullPages()) ?? pushFailure;
      if (failure || listUnsentEntries().length === 0) return failure;
    }
    return null;
  };
}
