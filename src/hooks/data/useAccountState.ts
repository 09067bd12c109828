import { useStore } from 'zustand';

import { useAccount } from '@/context/AccountContext';
import type { AccountState } from '@/store/accountState';

export function useAccountState<Value>(selectValue: (state: AccountState) => Value): Value {
  return useStore(useAccount().store.state, selectValue);
}
