import type { AxiosInstance } from 'axios';
import { useStore } from 'zustand';

import { useSessionManager } from '@/context/SessionContext';

/** The HTTP client, which sends the session's token while the rider is signed in. */
export function useApiClient(): AxiosInstance {
  return useStore(useSessionManager().state, ({ client }) => client);
}
