import { shallow } from 'zustand/vanilla/shallow';

import { listRejectedChanges, type PushErrors, type RejectedChange } from './queue';
import { EMPTY_RECORD_INDEX, updateRecordIndex, type RecordIndex } from './recordIndex';
import type { Snapshot } from './snapshot';
import { EMPTY_TABLE, listUnreadableSegments } from './table';

export interface AccountState {
  snapshot: Snapshot;
  pushErrors: PushErrors;
  records: RecordIndex;
  unsyncedIds: ReadonlySet<string>;
  rejectedChanges: readonly RejectedChange[];
  /** Every change that the server does not have, including the rejected ones. */
  pendingCount: number;
}

export const EMPTY_ACCOUNT_STATE: AccountState = {
  snapshot: {
    metadata: { cursor: null, clockOffsetMs: 0, lastSyncedAt: null },
    cache: EMPTY_TABLE,
    queue: EMPTY_TABLE,
  },
  pushErrors: new Map(),
  records: EMPTY_RECORD_INDEX,
  unsyncedIds: new Set(),
  rejectedChanges: [],
  pendingCount: 0,
};

/** Derives what screens read, keeping the identity of each part that did not change. */
export function deriveAccountState(
  previous: AccountState,
  snapshot: Snapshot,
  pushErrors: PushErrors,
): AccountState {
  const { queue } = snapshot;
  const rejectedChanges = listRejectedChanges({ snapshot, pushErrors });
  return {
    snapshot,
    pushErrors,
    records: updateRecordIndex(previous.records, previous.snapshot, snapshot),
    unsyncedIds:
      queue === previous.snapshot.queue ? previous.unsyncedIds : new Set(queue.entries.keys()),
    rejectedChanges: shallow<readonly RejectedChange[]>(rejectedChanges, previous.rejectedChanges)
      ? previous.rejectedChanges
      : rejectedChanges,
    pendingCount: queue.entries.size + listUnreadableSegments(queue).length,
  };
}
