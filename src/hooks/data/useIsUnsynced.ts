import { useAccountState } from './useAccountState';

/** Whether record `id` has a queued change. Changes of other records cause no render. */
export function useIsUnsynced(id: string): boolean {
  return useAccountState(({ unsyncedIds }) => unsyncedIds.has(id));
}
