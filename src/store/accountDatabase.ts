import type { KeyValueStorage, StorageItem } from '@/services/storage/keyValueStorage';
import { parseJson } from '@/services/storage/parseJson';

import type { Snapshot, SyncMetadata, Update } from './snapshot';
import { createTable, parseSegment, updateTable, type Segment, type Table } from './table';

const MANIFEST_NAME = 'manifest';
const INITIAL_METADATA: SyncMetadata = { cursor: null, clockOffsetMs: 0, lastSyncedAt: null };

/** Lists the segments of the current snapshot. Storing it is what commits an update. */
interface Manifest {
  revision: number;
  metadata: SyncMetadata;
  cache: string[];
  queue: string[];
}

export interface StoredSnapshot extends Snapshot {
  revision: number;
  /** The stored manifest. A commit succeeds only while it is unchanged. */
  manifestText: string | null;
}

export interface AccountDatabase {
  /** Reads the latest snapshot, reusing the segments that `previous` has parsed. */
  read(previous?: StoredSnapshot): Promise<StoredSnapshot>;
  /** Applies `update` atomically. Resolves to null when another tab committed after `snapshot`. */
  write(snapshot: StoredSnapshot, update: Update): Promise<StoredSnapshot | null>;
  /** Reads the latest snapshot and removes the segments that an interrupted commit left behind. */
  open(): Promise<StoredSnapshot>;
  clear(): Promise<void>;
}

function isManifest({ revision, metadata, cache, queue }: Partial<Manifest>): boolean {
  return (
    Number.isInteger(revision) &&
    Number.isFinite(metadata?.clockOffsetMs) &&
    [cache, queue].every((names) => names?.every((name) => typeof name === 'string'))
  );
}

/** A segment's name is `<table>/<revision>.<index>`. */
function getSegmentRevision(name: string): number {
  return Number(/\/(\d+)\./.exec(name)?.[1] ?? 0);
}

function listSegmentNames({ cache, queue }: Snapshot): string[] {
  return [...cache.segments.keys(), ...queue.segments.keys()];
}

export function createAccountDatabase(storage: KeyValueStorage, userId: string): AccountDatabase {
  const keyPrefix = `tappet/v1/accounts/${userId}/`;
  const toKey = (name: string): string => keyPrefix + name;
  const manifestKey = toKey(MANIFEST_NAME);

  async function listStoredSegmentNames(): Promise<string[]> {
    const keys = await storage.getKeys(keyPrefix);
    return keys.filter((key) => key !== manifestKey).map((key) => key.slice(keyPrefix.length));
  }

  /** Replaces a corrupt manifest. The queue is recovered, and the server delivers the rest. */
  async function recoverManifest(): Promise<Manifest> {
    const names = await listStoredSegmentNames();
    names.sort((first, second) => getSegmentRevision(first) - getSegmentRevision(second));
    const revision = getSegmentRevision(names[names.length - 1] ?? '');
    const queue = names.filter((name) => name.startsWith('queue/'));
    return { revision, metadata: INITIAL_METADATA, cache: [], queue };
  }

  async function readTable(names: string[], previous: Table | undefined): Promise<Table> {
    const unreadNames = names.filter((name) => !previous?.segments.get(name)?.entries);
    if (unreadNames.length === 0 && previous?.segments.size === names.length) return previous;
    const texts = await storage.getItems(unreadNames.map(toKey));
    const textsByName = new Map(unreadNames.map((name, index) => [name, texts[index] ?? null]));
    const segments = names.map((name): [string, Segment] => {
      const parsedSegment = textsByName.has(name) ? undefined : previous?.segments.get(name);
      return [name, parsedSegment ?? parseSegment(textsByName.get(name) ?? null)];
    });
    return createTable(new Map(segments));
  }

  async function read(previous?: StoredSnapshot): Promise<StoredSnapshot> {
    const manifestText = await storage.getItem(manifestKey);
    if (previous && manifestText === previous.manifestText) return previous;
    // A late sync must not bring data back to the device after a sign-out.
    if (previous && manifestText === null) throw new Error('The account was cleared.');

    const manifest: Manifest =
      manifestText === null
        ? { revision: 0, metadata: INITIAL_METADATA, cache: [], queue: [] }
        : (parseJson<Manifest>(manifestText, isManifest) ?? (await recoverManifest()));
    const [cache, queue] = await Promise.all([
      readTable(manifest.cache, previous?.cache),
      readTable(manifest.queue, previous?.queue),
    ]);
    // A commit of another tab may have removed segments since the manifest was read.
    if ((await storage.getItem(manifestKey)) !== manifestText) return read(previous);
    return { manifestText, revision: manifest.revision, metadata: manifest.metadata, cache, queue };
  }

  async function commit(
    snapshot: StoredSnapshot,
    update: Update,
    storedNames: string[],
  ): Promise<StoredSnapshot | null> {
    const revision = snapshot.revision + 1;
    const cache = updateTable(snapshot.cache, update.cache ?? {}, {
      namePrefix: `cache/${revision}.`,
      shouldCompact: true,
    });
    // Each save gets its own segment, so that a corrupt value costs as few edits as possible.
    const queue = updateTable(snapshot.queue, update.queue ?? {}, {
      namePrefix: `queue/${revision}.`,
      shouldCompact: false,
    });
    const metadata = { ...snapshot.metadata, ...update.metadata };
    const manifest: Manifest = {
      revision,
      metadata,
      cache: [...cache.table.segments.keys()],
      queue: [...queue.table.segments.keys()],
    };
    const manifestText = JSON.stringify(manifest);
    const currentNames = new Set([...manifest.cache, ...manifest.queue]);
    const isCommitted = await storage.commit({
      key: manifestKey,
      expectedValue: snapshot.manifestText,
      value: manifestText,
      addedItems: [...cache.addedItems, ...queue.addedItems].map(([name, text]): StorageItem => [
        toKey(name),
        text,
      ]),
      removedKeys: storedNames.filter((name) => !currentNames.has(name)).map(toKey),
    });
    if (!isCommitted) return null;
    return { manifestText, revision, metadata, cache: cache.table, queue: queue.table };
  }

  async function open(): Promise<StoredSnapshot> {
    const snapshot = await read();
    const storedNames = await listStoredSegmentNames();
    if (snapshot.manifestText === null) return (await commit(snapshot, {}, storedNames)) ?? open();
    if (storedNames.length <= listSegmentNames(snapshot).length) return snapshot;
    // A full device must still open its data, so a failed cleanup waits for the next start.
    return (await commit(snapshot, {}, storedNames).catch(() => null)) ?? snapshot;
  }

  return {
    read,
    open,
    write: (snapshot, update) => commit(snapshot, update, listSegmentNames(snapshot)),
    async clear() {
      await storage.removeItem(manifestKey);
      await storage.removeItems(await storage.getKeys(keyPrefix));
    },
  };
}
