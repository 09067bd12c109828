import { useEffect, useRef } from 'react';

import { useApiClient } from '@/hooks/data/useApiClient';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { scheduleCatalog } from '@/services/schedule/scheduleCatalog';

/** Refreshes the catalog once per start. After a failure, each completed sync tries again. */
export function useCatalogRefresh(): void {
  const client = useApiClient();
  const { lastSyncedAt } = useSyncStatus();
  const isCurrent = useRef(Promise.resolve(false));

  useEffect(() => {
    // The first sync needs the bandwidth more.
    if (lastSyncedAt === null) return;
    isCurrent.current = isCurrent.current.then(
      (hasRefreshed) => hasRefreshed || scheduleCatalog.refresh(client),
    );
  }, [client, lastSyncedAt]);
}
