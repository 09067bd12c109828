import { useState } from 'react';

import { useToast } from '@/hooks/common/useToast';
import { useSyncNow } from '@/hooks/data/useSyncNow';

/** Runs a sync on request. A background sync does not count as refreshing. */
export function usePullToRefresh(): { isRefreshing: boolean; refresh(): Promise<void> } {
  const syncNow = useSyncNow();
  const { showFailure } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    const result = await syncNow();
    setIsRefreshing(false);
    if (!result.isOk) showFailure(result.error);
  }

  return { isRefreshing, refresh };
}
