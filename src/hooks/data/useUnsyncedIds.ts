import { useAccountState } from './useAccountState';

/** The ids of the records that have a queued change. */
export function useUnsyncedIds(): ReadonlySet<string> {
  return useAccountState(({ unsyncedIds }) => unsyncedIds);
}
