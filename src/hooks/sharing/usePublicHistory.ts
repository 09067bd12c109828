import { useEffect, useState } from 'react';

import type { PublicHistory } from '@/domain/sharing/publicHistory';
import { useApiClient } from '@/hooks/data/useApiClient';
import type { ApiResult } from '@/services/api/result';
import { getPublicHistory } from '@/services/api/shareLinks';

export interface PublicHistoryRequest {
  /** Null while loading. */
  result: ApiResult<PublicHistory> | null;
  retry(): void;
}

interface Response {
  token: string;
  attempt: number;
  result: ApiResult<PublicHistory>;
}

/** Loads a shared history. It needs no account and stores nothing. */
export function usePublicHistory(token: string): PublicHistoryRequest {
  const client = useApiClient();
  const [attempt, setAttempt] = useState(0);
  const [response, setResponse] = useState<Response | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void getPublicHistory(client, token).then((result) => {
      if (isCurrent) setResponse({ token, attempt, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [client, token, attempt]);

  return {
    result: response?.token === token && response.attempt === attempt ? response.result : null,
    retry: () => setAttempt(attempt + 1),
  };
}
