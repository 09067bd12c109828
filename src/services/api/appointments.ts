import type { AxiosInstance } from 'axios';

import type { AppointmentRequest, Schemas } from '@/types/records';

import { type ApiResult, toApiResult } from './result';

export function sendAppointmentEmail(
  client: AxiosInstance,
  email: Schemas['AppointmentEmail'],
): Promise<ApiResult<AppointmentRequest>> {
  return toApiResult(client.post('/appointments', email));
}
