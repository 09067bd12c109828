import type { ReactElement } from 'react';

import { Skeleton } from '@/components/Skeleton';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';

import { FirstSyncFailure } from './FirstSyncFailure';

/** Replaces a screen's content until the first sync completes. */
export function FirstSyncPlaceholder(): ReactElement {
  const { hasFailed, isOffline } = useSyncStatus();
  return hasFailed || isOffline ? <FirstSyncFailure /> : <Skeleton />;
}
