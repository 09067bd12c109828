import type { AxiosInstance } from 'axios';

import { type ApiResult, toApiResult } from './result';

/** Sets the push token of the client's session, or clears it for null. */
export function setPushToken(
  client: AxiosInstance,
  token: string | null,
): Promise<ApiResult<void>> {
  return toApiResult(client.put('/me/push-token', { token }));
}
