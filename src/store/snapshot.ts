import { clearDeletedReferences, hasDeletedParent, type Entry, type RecordEntry } from './entries';
import type { Table, TableUpdate } from './table';

export interface SyncMetadata {
  /** Null before the first page. */
  cursor: string | null;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** When a pull last reached the end, by the device's clock. */
  lastSyncedAt: string | null;
}

/** An account's data on the device after one commit. */
export interface Snapshot {
  metadata: SyncMetadata;
  /** What the server delivered. */
  cache: Table;
  /** The latest local edit of each record, until the server delivers it or its successor. */
  queue: Table;
}

/** One atomic change to a snapshot. */
export interface Update {
  metadata?: Partial<SyncMetadata>;
  cache?: TableUpdate;
  queue?: TableUpdate;
}

/** The entry that counts on this device: a queued edit, unless the server deleted the record. */
export function getLatestEntry({ cache, queue }: Snapshot, id: string): Entry | undefined {
  const cachedEntry = cache.entries.get(id);
  return cachedEntry?.isDeleted ? cachedEntry : (queue.entries.get(id) ?? cachedEntry);
}

/**
 * Returns a function that applies the snapshot's deletions to an entry, as the server does. Its
 * result is null for a deleted record. Queuing these effects instead would overwrite other edits.
 */
export function createEntryResolver(snapshot: Snapshot): (entry: Entry) => RecordEntry | null {
  const isDeleted = (id: string): boolean => getLatestEntry(snapshot, id)?.isDeleted === true;
  return (entry) => {
    if (entry.isDeleted || hasDeletedParent(entry.record, isDeleted)) return null;
    const record = clearDeletedReferences(entry.record, isDeleted);
    return record === entry.record ? entry : ({ ...entry, record } as RecordEntry);
  };
}
