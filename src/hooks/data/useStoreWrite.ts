import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { useAccount } from '@/context/AccountContext';
import type { AccountStore } from '@/store/accountStore';

/** Runs a write and starts a sync. On a storage failure it shows a toast and resolves to false. */
export function useStoreWrite(): (
  write: (store: AccountStore) => Promise<void>,
) => Promise<boolean> {
  const { store, engine } = useAccount();
  const { t } = useTranslation();
  return useCallback(
    async (write) => {
      try {
        await write(store);
      } catch {
        Toast.show({ type: 'error', text1: t('store.saveFailed') });
        return false;
      }
      void engine.syncNow();
      return true;
    },
    [store, engine, t],
  );
}
