import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/records';

import { toApiResult, type ApiResult } from './result';

export function revokeShareLink(
  client: AxiosInstance,
  linkId: string,
): Promise<ApiResult<Schemas['ShareLink']>> {
  return toApiResult(client.post(`/links/${linkId}/revoke`));
}
