import { create, type AxiosInstance } from 'axios';

import { toApiFailure } from './result';

const REQUEST_TIMEOUT_MS = 30_000;

export type SessionEndReason = 'session_expired' | 'account_deleted';

interface ApiClientOptions {
  apiUrl: string;
  /** Omitted for the public routes. */
  token?: string;
  /** Called when the server refuses `token`. */
  onSessionEnd?(reason: SessionEndReason): void;
}

export function createApiClient({ apiUrl, token, onSessionEnd }: ApiClientOptions): AxiosInstance {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    const { code } = toApiFailure(error);
    if (code === 'session_expired' || code === 'account_deleted') onSessionEnd?.(code);
    throw error;
  });
  return client;
}
