import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useApiClient } from '@/hooks/data/useApiClient';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { setPushToken } from '@/services/api/pushToken';
import type { NotificationPermission } from '@/types/notifications';

/** Registers the device's push token with its session. Returns undefined until the token is known. */
export function usePushToken(permission: NotificationPermission): string | null | undefined {
  const { pushRegistrar } = useServices();
  const client = useApiClient();
  const { lastSyncedAt } = useSyncStatus();
  const [token, setToken] = useState<string | null>();
  const registeredTokenRef = useRef<string | null>(undefined);

  useEffect(() => {
    let isCurrent = true;
    void pushRegistrar.getToken().then((nextToken) => isCurrent && setToken(nextToken));
    return () => {
      isCurrent = false;
    };
  }, [pushRegistrar, permission]);

  // `lastSyncedAt` retries a failed registration whenever the server has been reached.
  useEffect(() => {
    if (token === undefined || token === registeredTokenRef.current) return;
    void setPushToken(client, token).then(({ isOk }) => {
      if (isOk) registeredTokenRef.current = token;
    });
  }, [client, token, lastSyncedAt]);

  return token;
}
