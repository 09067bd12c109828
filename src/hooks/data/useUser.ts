import { useStore } from 'zustand';

import { useAccount } from '@/context/AccountContext';
import { useSessionManager } from '@/context/SessionContext';
import type { User } from '@/types/records';

export function useUser(): User {
  const { initialUser } = useAccount();
  return useStore(useSessionManager().state, ({ session }) => session?.user ?? initialUser);
}
