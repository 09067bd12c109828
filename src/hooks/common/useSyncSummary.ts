import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/hooks/data/useSyncStatus';

export type SyncState = 'rejected' | 'offline' | 'failed' | 'pending' | 'synced';

/** The one fact about sync that matters most now, in the rider's words. */
export function useSyncSummary(): { state: SyncState; text: string } {
  const { t } = useTranslation();
  const { isOffline, hasFailed, pendingCount, rejectedChanges } = useSyncStatus();

  if (rejectedChanges.length > 0) {
    return { state: 'rejected', text: t('sync.state.rejected', { count: rejectedChanges.length }) };
  }
  if (isOffline) {
    return { state: 'offline', text: t('sync.state.offline', { count: pendingCount }) };
  }
  if (hasFailed) return { state: 'failed', text: t('sync.state.failed') };
  if (pendingCount > 0) {
    return { state: 'pending', text: t('sync.state.pending', { count: pendingCount }) };
  }
  return { state: 'synced', text: t('sync.state.synced') };
}
