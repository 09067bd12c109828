import type { References } from './entries';
import type { Snapshot } from './snapshot';

/** Whether the server lacks a change of bike `bikeId` or of one of its records. */
export function hasQueuedBikeChange({ queue, cache }: Snapshot, bikeId: string): boolean {
  return [...queue.entries.values()].some((entry) => {
    // A tombstone has no `bikeId`, but the cache still holds the server's version of its record.
    const source = entry.isDeleted ? cache.entries.get(entry.record.id) : entry;
    const record: References | undefined = source?.record;
    return record?.id === bikeId || record?.bikeId === bikeId;
  });
}
