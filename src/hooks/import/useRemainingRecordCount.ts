import { LIMITS } from '@/domain/limits';
import { useAccountState } from '@/hooks/data/useAccountState';

/** Returns how many more records the server accepts for this account. */
export function useRemainingRecordCount(): number {
  const recordCount = useAccountState(({ records }) =>
    Object.values(records).reduce((count, { byId }) => count + byId.size, 0),
  );
  return Math.max(0, LIMITS.accountRecordCount - recordCount);
}
