import { useAccount } from '@/context/AccountContext';
import type { ApiResult } from '@/services/api/result';
import type { RejectedChange } from '@/store/queue';

import { useAccountState } from './useAccountState';
import { useStoreWrite } from './useStoreWrite';

export type { RejectedChange };

interface RejectedChangeControls {
  rejectedChanges: readonly RejectedChange[];
  /** Pushes every rejected change again. */
  retryChanges(): Promise<ApiResult<void>>;
  /** Returns the record to the server's version, or deletes it if the server has none. */
  discardChange(id: string): Promise<boolean>;
}

export function useRejectedChanges(): RejectedChangeControls {
  const { store, engine } = useAccount();
  const runWrite = useStoreWrite();
  return {
    rejectedChanges: useAccountState((state) => state.rejectedChanges),
    retryChanges() {
      const versions = [...store.state.getState().pushErrors.keys()];
      store.setPushErrors(new Map(versions.map((version) => [version, null])));
      return engine.syncNow();
    },
    discardChange: (id) => runWrite(() => store.discardChange(id)),
  };
}
