import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useSyncNow } from '@/hooks/data/useSyncNow';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';

/** Shown instead of an empty state while the account's records have never reached the device. */
export function FirstSyncFailure(): ReactElement {
  const { t } = useTranslation();
  const { isOffline, isSyncing } = useSyncStatus();
  const syncNow = useSyncNow();
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'sync-problem'}
      tone="neutral"
      title={isOffline ? t('failures.offline') : t('sync.firstSync.failedTitle')}
      message={t('sync.firstSync.message')}
    >
      <Button label={t('common.retry')} isLoading={isSyncing} onPress={syncNow} />
    </EmptyState>
  );
}
