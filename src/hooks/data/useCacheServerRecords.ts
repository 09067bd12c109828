import { useCallback } from 'react';

import { useAccount } from '@/context/AccountContext';
import { decodeChanges } from '@/services/sync/wireFormat';
import type { Schemas } from '@/types/records';

type ServerRecords = Pick<Schemas['Changes'], 'shareLinks' | 'appointmentRequests'>;

/** Shows records that an endpoint returned without waiting for the next pull. */
export function useCacheServerRecords(): (records: ServerRecords) => Promise<void> {
  const { store, engine } = useAccount();
  return useCallback(
    async (records) => {
      // The server has the records, so after a failed write the pull delivers them.
      await store.cacheEntries(decodeChanges(records)).catch(() => undefined);
      void engine.syncNow();
    },
    [store, engine],
  );
}
