import { useAccount } from '@/context/AccountContext';
import { useDeferrableStore } from '@/context/DeferredUpdatesContext';
import type { AccountState } from '@/store/accountState';

export function useAccountState<Value>(selectValue: (state: AccountState) => Value): Value {
  return useDeferrableStore(useAccount().store.state, selectValue);
}
