import { type AxiosInstance, HttpStatusCode } from 'axios';

import type { Schemas } from '@/types/records';

import { toApiResult, type ApiResult } from './result';

export interface CatalogVersion {
  eTag: string | null;
  templates: Schemas['ScheduleTemplate'][];
}

/** Resolves to null when the catalog with `eTag` is current. */
export async function fetchScheduleCatalog(
  client: AxiosInstance,
  eTag: string | null,
): Promise<ApiResult<CatalogVersion | null>> {
  const request = client.get<Partial<Schemas['ScheduleCatalog']>>('/schedules', {
    headers: eTag === null ? {} : { 'If-None-Match': eTag },
    validateStatus: (status) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });
  return toApiResult(
    request.then(({ status, headers, data }) => {
      if (status === HttpStatusCode.NotModified) return { data: null };
      // A captive portal answers 200 with its own page.
      if (!data.templates) throw new Error('The response has no templates.');
      return { data: { eTag: headers.etag ?? null, templates: data.templates } };
    }),
  );
}
