import { getUpdatedAt, type EditContext } from './editUpdates';
import { getVersion, hasDeletedParent, type Entry } from './entries';
import { mergePreferences } from './preferences';
import { isPlaceholderPreferences } from './queue';
import { getLatestEntry, type Snapshot, type Update } from './snapshot';
import { listUnreadableSegments } from './table';

export interface PageRequest {
  since: string | null;
  /** By the device's clock. */
  requestedAt: Date;
}

export interface Page extends PageRequest {
  entries: readonly Entry[];
  cursor: string;
  hasMore: boolean;
  serverTime: string;
}

interface PageContext extends EditContext {
  acknowledgedVersions: ReadonlySet<string>;
  /** The device's time when the page arrived. */
  receivedAt: Date;
}

/**
 * Whether `cachedEntry` is the outcome of the acknowledged `entry`. An older version means that the
 * server was restored after the push.
 */
function isOutcomeOf(entry: Entry, cachedEntry: Entry | undefined): boolean {
  if (!cachedEntry) return false;
  if (cachedEntry.isDeleted) return true;
  // The server deactivates a job that a log lists, instead of deleting it.
  if (entry.isDeleted) return cachedEntry.entity === 'jobs' && !cachedEntry.record.active;
  return cachedEntry.record.updatedAt >= entry.record.updatedAt;
}

/**
 * The server read its clock between the request and the response, which a suspended app may handle
 * hours later. The offset therefore moves only as far as that interval requires.
 */
function getClockOffset(previousOffsetMs: number, page: Page, receivedAt: Date): number {
  const serverTime = Date.parse(page.serverTime);
  const minimumOffsetMs = serverTime - receivedAt.getTime();
  const maximumOffsetMs = serverTime - page.requestedAt.getTime();
  return Math.max(minimumOffsetMs, Math.min(previousOffsetMs, maximumOffsetMs));
}

/** Caches a pulled page, moves the cursor, and drops the queue entries that the cache now covers. */
export function createPageUpdate(snapshot: Snapshot, page: Page, context: PageContext): Update {
  const cache = new Map<string, Entry | null>(page.entries.map((item) => [item.record.id, item]));
  const getCachedEntry = (id: string): Entry | undefined =>
    cache.get(id) ?? snapshot.cache.entries.get(id);
  const isDeleted = (id: string): boolean => getCachedEntry(id)?.isDeleted === true;

  if (page.entries.some((entry) => entry.isDeleted)) {
    for (const [id, { record }] of snapshot.cache.entries) {
      if (!cache.has(id) && hasDeletedParent(record, isDeleted)) cache.set(id, null);
    }
  }

  const queue = new Map<string, Entry | null>();
  for (const [id, entry] of snapshot.queue.entries) {
    const cachedEntry = getCachedEntry(id);
    if (isDeleted(id) || hasDeletedParent(entry.record, isDeleted)) {
      queue.set(id, null);
    } else if (isPlaceholderPreferences(entry)) {
      if (cachedEntry?.entity !== 'reminderPrefs' || cachedEntry.isDeleted) continue;
      const record = mergePreferences(cachedEntry.record, entry.record, context.defaultPreferences);
      const stamp = Math.max(Date.parse(page.serverTime), Date.parse(entry.record.updatedAt));
      const updatedAt = getUpdatedAt(stamp, cachedEntry);
      queue.set(id, { entity: 'reminderPrefs', record: { ...record, updatedAt } });
    } else if (context.acknowledgedVersions.has(getVersion(entry))) {
      if (isOutcomeOf(entry, cachedEntry)) queue.set(id, null);
    }
  }

  // A corrupt cache restarts the pull only now, since the old cursor detects a restored backup.
  const discardedSegments = listUnreadableSegments(snapshot.cache);
  const shouldRestart = discardedSegments.length > 0;
  const isComplete = !page.hasMore && !shouldRestart;
  return {
    cache: { entries: cache, discardedSegments },
    queue: { entries: queue },
    metadata: {
      cursor: shouldRestart ? null : page.cursor,
      clockOffsetMs: getClockOffset(snapshot.metadata.clockOffsetMs, page, context.receivedAt),
      ...(isComplete && { lastSyncedAt: context.receivedAt.toISOString() }),
    },
  };
}

/** Everything that a server may have lost, each with its original `updatedAt`. */
export function listRestorableEntries(snapshot: Snapshot): Entry[] {
  const ids = new Set([...snapshot.cache.entries.keys(), ...snapshot.queue.entries.keys()]);
  return [...ids]
    .flatMap((id) => getLatestEntry(snapshot, id) ?? [])
    .filter((entry) => entry.entity !== 'shareLinks' || (!entry.isDeleted && !entry.record.active));
}

/** Moves the cache to the queue and restarts the pull, after the server was restored. */
export function createRequeueUpdate(snapshot: Snapshot): Update {
  const queue = new Map(listRestorableEntries(snapshot).map((entry) => [entry.record.id, entry]));
  for (const [id, cachedEntry] of snapshot.cache.entries) {
    // A queued edit that has already lost to the cached version must not replace it.
    const queuedEntry = queue.get(id);
    if (queuedEntry && !queuedEntry.isDeleted) {
      if (cachedEntry.record.updatedAt > queuedEntry.record.updatedAt) queue.set(id, cachedEntry);
    }
  }
  return {
    queue: { entries: queue },
    cache: {
      entries: new Map([...snapshot.cache.entries.keys()].map((id) => [id, null])),
      discardedSegments: listUnreadableSegments(snapshot.cache),
    },
    metadata: { cursor: null },
  };
}
