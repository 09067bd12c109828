import { useAccount } from '@/context/AccountContext';
import type { ApiResult } from '@/services/api/result';

/** Resolves after a full push and pull that started after the call. */
export function useSyncNow(): () => Promise<ApiResult<void>> {
  return useAccount().engine.syncNow;
}
