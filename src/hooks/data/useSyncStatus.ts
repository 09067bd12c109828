import { useMemo } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useDeferrableStore } from '@/context/DeferredUpdatesContext';
import type { SyncActivity } from '@/services/sync/syncEngine';
import type { AccountState } from '@/store/accountState';

import { useAccountState } from './useAccountState';

export type { RejectedChange } from '@/store/queue';

export type SyncStatus = SyncActivity &
  Pick<AccountState, 'pendingCount' | 'rejectedChanges'> & {
    hasCompletedFirstSync: boolean;
    /** An ISO timestamp, or null before the first complete sync. */
    lastSyncedAt: string | null;
  };

export function useSyncStatus(): SyncStatus {
  const activity = useDeferrableStore(useAccount().engine.activity, (state) => state);
  const pendingCount = useAccountState((state) => state.pendingCount);
  const rejectedChanges = useAccountState((state) => state.rejectedChanges);
  const lastSyncedAt = useAccountState(({ snapshot }) => snapshot.metadata.lastSyncedAt);
  return useMemo(() => {
    const hasCompletedFirstSync = lastSyncedAt !== null;
    return { ...activity, pendingCount, rejectedChanges, lastSyncedAt, hasCompletedFirstSync };
  }, [activity, pendingCount, rejectedChanges, lastSyncedAt]);
}
