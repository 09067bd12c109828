import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/records';

import { toApiResult, type ApiResult } from './result';

/** A full page is several megabytes, which takes minutes on a slow connection. */
const SYNC_TIMEOUT_MS = 120_000;

/** Rejects a successful response that is not the server's, such as a captive portal's page. */
function requireServerTime<Body extends { serverTime: string }>(
  result: ApiResult<Body>,
): ApiResult<Body> {
  if (!result.isOk || result.value?.serverTime) return result;
  return { isOk: false, error: { code: 'offline', message: 'The response has no serverTime.' } };
}

export async function pushChanges(
  client: AxiosInstance,
  changes: Schemas['Changes'],
): Promise<ApiResult<Schemas['PushResponse']>> {
  const config = { timeout: SYNC_TIMEOUT_MS };
  const request = client.post<Schemas['PushResponse']>('/sync', { changes }, config);
  return requireServerTime(await toApiResult(request));
}

export async function pullChanges(
  client: AxiosInstance,
  cursor: string | null,
): Promise<ApiResult<Schemas['PullResponse']>> {
  const config = { params: { since: cursor }, timeout: SYNC_TIMEOUT_MS };
  return requireServerTime(await toApiResult(client.get<Schemas['PullResponse']>('/sync', config)));
}
