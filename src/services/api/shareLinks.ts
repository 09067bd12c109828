import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/records';

import { toApiResult, type ApiResult } from './result';

export function revokeShareLink(
  client: AxiosInstance,
  linkId: string,
): Promise<ApiResult<Schemas['ShareLink']>> {
  return toApiResult(client.post(`/links/${linkId}/revoke`));
}

/** A repeated `request.id` returns the existing link, whatever `request.hideCosts` says. */
export function createShareLink(
  client: AxiosInstance,
  bikeId: string,
  request: Schemas['ShareLinkRequest'],
): Promise<ApiResult<Schemas['ShareLink']>> {
  return toApiResult(client.post(`/bikes/${bikeId}/links`, request));
}

export function getPublicHistory(
  client: AxiosInstance,
  token: string,
): Promise<ApiResult<Schemas['PublicHistory']>> {
  return toApiResult(client.get(`/public/${encodeURIComponent(token)}`));
}
