import { isAxiosError, type AxiosResponse } from 'axios';

import type { Schemas } from '@/types/records';

export interface ApiFailure extends Omit<Schemas['ApiError'], 'code'> {
  /** `offline` means that no response arrived. */
  code: Schemas['ErrorCode'] | 'offline';
}

export type ApiResult<Value> = { isOk: true; value: Value } | { isOk: false; error: ApiFailure };

export function toApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | undefined>(error)) {
    return { code: 'internal_error', message: String(error) };
  }
  // XMLHttpRequest reports a failed connection as a response with status 0.
  if (!error.response?.status) return { code: 'offline', message: error.message };
  const apiError = error.response.data?.error;
  // A response without an error code comes from a proxy in front of the server.
  return apiError?.code ? apiError : { code: 'service_unavailable', message: error.message };
}

/** Resolves to the response body or to the failure. It never rejects. */
export async function toApiResult<Value>(
  request: Promise<Pick<AxiosResponse<Value>, 'data'>>,
): Promise<ApiResult<Value>> {
  try {
    return { isOk: true, value: (await request).data };
  } catch (error) {
    return { isOk: false, error: toApiFailure(error) };
  }
}
