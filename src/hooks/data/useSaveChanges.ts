import { useCallback } from 'react';

import type { Change } from '@/types/records';

import { useStoreWrite } from './useStoreWrite';

/** Saves all of `changes` or none. It resolves to true once they are stored on the device. */
export function useSaveChanges(): (changes: readonly Change[]) => Promise<boolean> {
  const runWrite = useStoreWrite();
  return useCallback((changes) => runWrite((store) => store.saveChanges(changes)), [runWrite]);
}
