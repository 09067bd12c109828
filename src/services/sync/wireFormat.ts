import { ENTITY_NAMES, type Entry } from '@/store/entries';
import type { Schemas } from '@/types/records';

const MAXIMUM_PUSH_COUNT = 1_000;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a request stays under 4 MiB. */
const MAXIMUM_PUSH_LENGTH = 1_000_000;
const CANONICAL_TIMESTAMP = /\.\d{3}Z$/;

/** Go omits trailing zeros. With a fixed width, timestamps compare as strings. */
function normalizeTimestamp(timestamp: string): string {
  return CANONICAL_TIMESTAMP.test(timestamp) ? timestamp : new Date(timestamp).toISOString();
}

export function decodeChanges(changes: Schemas['Changes']): Entry[] {
  const recordEntries = ENTITY_NAMES.flatMap((entity) =>
    (changes[entity] ?? []).map((record) => {
      const createdAt = normalizeTimestamp(record.createdAt);
      const updatedAt = normalizeTimestamp(record.updatedAt);
      return { entity, record: { ...record, createdAt, updatedAt } } as Entry;
    }),
  );
  const tombstones = (changes.deletions ?? [])
    .filter(({ entity }) => ENTITY_NAMES.includes(entity))
    .map(({ entity, id, updatedAt }): Entry => {
      return { entity, record: { id, updatedAt: normalizeTimestamp(updatedAt) }, isDeleted: true };
    });
  return [...recordEntries, ...tombstones];
}

export function encodeChanges(entries: readonly Entry[]): Schemas['Changes'] {
  const changes: Partial<Record<keyof Schemas['Changes'], object[]>> = {};
  for (const { entity, record, isDeleted } of entries) {
    if (isDeleted) (changes.deletions ??= []).push({ entity, ...record });
    else (changes[entity] ??= []).push(record);
  }
  return changes as Schemas['Changes'];
}

/** The longest prefix of `entries` that fits one request. */
export function takePushBatch(entries: readonly Entry[]): Entry[] {
  const batch: Entry[] = [];
  let length = 0;
  for (const entry of entries.slice(0, MAXIMUM_PUSH_COUNT)) {
    length += JSON.stringify(entry).length;
    if (length > MAXIMUM_PUSH_LENGTH && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}
