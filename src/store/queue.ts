import type { ApiFailure } from '@/services/api/result';
import type { EntityName } from '@/types/records';

import {
  ENTITY_NAMES,
  getVersion,
  listReferencedIds,
  type Entry,
  type RecordEntry,
  type SyncedRecord,
} from './entries';
import { PLACEHOLDER_TIMESTAMP } from './preferences';
import { createEntryResolver, type Snapshot } from './snapshot';
import { listUnreadableSegments } from './table';

/** The server's reason for each rejected version. It is not stored: a restart retries them all. */
export type PushErrors = ReadonlyMap<string, ApiFailure>;

interface QueueState {
  snapshot: Snapshot;
  pushErrors: PushErrors;
}

/** A change that will not sync until the rider fixes, retries or discards it. */
export interface RejectedChange {
  id: string;
  /** Null when the stored change is unreadable. */
  entity: EntityName | null;
  /** Null for a deletion and for an unreadable change. */
  record: SyncedRecord | null;
  error: Pick<ApiFailure, 'field' | 'limit'> & { code: ApiFailure['code'] | 'unreadable' };
}

export function isPlaceholderPreferences(
  entry: Entry,
): entry is Extract<RecordEntry, { entity: 'reminderPrefs' }> {
  return (
    entry.entity === 'reminderPrefs' &&
    !entry.isDeleted &&
    entry.record.createdAt === PLACEHOLDER_TIMESTAMP
  );
}

/** Queued entries, apart from those of records that were deleted with their parent. */
function listEffectiveEntries(snapshot: Snapshot): Entry[] {
  const resolveEntry = createEntryResolver(snapshot);
  return [...snapshot.queue.entries.values()].flatMap((entry): Entry | [] =>
    entry.isDeleted ? entry : (resolveEntry(entry) ?? []),
  );
}

/** Records with parents first, then deletions with children first, as the server applies them. */
function getPushOrder({ entity, isDeleted }: Entry): number {
  const entityIndex = ENTITY_NAMES.indexOf(entity);
  return isDeleted ? 2 * ENTITY_NAMES.length - entityIndex : entityIndex;
}

/** The entries that a sync sends, in order. */
export function listPushableEntries({ snapshot, pushErrors }: QueueState): Entry[] {
  return listEffectiveEntries(snapshot)
    .filter((entry) => {
      const error = pushErrors.get(getVersion(entry));
      return (!error || error.code === 'parent_missing') && !isPlaceholderPreferences(entry);
    })
    .sort((first, second) => getPushOrder(first) - getPushOrder(second));
}

export function listRejectedChanges({ snapshot, pushErrors }: QueueState): RejectedChange[] {
  const changes = listUnreadableSegments(snapshot.queue).map((id): RejectedChange => {
    return { id, entity: null, record: null, error: { code: 'unreadable' } };
  });
  if (pushErrors.size === 0) return changes;
  for (const entry of listEffectiveEntries(snapshot)) {
    const error = pushErrors.get(getVersion(entry));
    const isWaitingForParent =
      error?.code === 'parent_missing' &&
      listReferencedIds(entry.record).some((id) => snapshot.queue.entries.has(id));
    if (error && !isWaitingForParent) {
      const record = entry.isDeleted ? null : entry.record;
      changes.push({ id: entry.record.id, entity: entry.entity, record, error });
    }
  }
  return changes;
}
