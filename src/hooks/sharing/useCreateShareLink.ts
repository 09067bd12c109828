import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useAccountState } from '@/hooks/data/useAccountState';
import { useApiClient } from '@/hooks/data/useApiClient';
import { useCacheServerRecords } from '@/hooks/data/useCacheServerRecords';
import { useSyncNow } from '@/hooks/data/useSyncNow';
import { getFailureText } from '@/i18n/failures';
import type { ApiFailure } from '@/services/api/result';
import { createShareLink } from '@/services/api/shareLinks';
import { hasQueuedBikeChange } from '@/store/queuedBikeChanges';
import type { Schemas } from '@/types/records';

export interface ShareLinkCreation {
  createLink(): void;
  isCreating: boolean;
  /** The last attempt was refused, and the server still lacks changes of this bike. */
  isBlockedByChanges: boolean;
}

export function useCreateShareLink(bikeId: string, hideCosts: boolean): ShareLinkCreation {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { store } = useAccount();
  const { showSuccess, showError } = useToast();
  const client = useApiClient();
  const syncNow = useSyncNow();
  const cacheServerRecords = useCacheServerRecords();
  const hasQueuedChange = useAccountState(({ snapshot }) => hasQueuedBikeChange(snapshot, bikeId));
  const [wasRefused, setWasRefused] = useState(false);
  const unansweredRequest = useRef<Schemas['ShareLinkRequest'] | null>(null);

  /** Repeats an unanswered request, unless its link has another `hideCosts` or is revoked. */
  function getRequest(): Schemas['ShareLinkRequest'] {
    const request = unansweredRequest.current;
    const links = store.state.getState().records.shareLinks.byBike.get(bikeId) ?? [];
    const isRevoked = links.some(({ id, active }) => id === request?.id && !active);
    return request?.hideCosts === hideCosts && !isRevoked ? request : { id: createId(), hideCosts };
  }

  function showCreationFailure({ code }: ApiFailure): void {
    showError(getFailureText(t, code), t('sharing.newLink.failure'));
  }

  const [createLink, isCreating] = useSingleRun(async () => {
    setWasRefused(false);
    const syncResult = await syncNow();
    if (!syncResult.isOk) return showCreationFailure(syncResult.error);
    if (hasQueuedBikeChange(store.state.getState().snapshot, bikeId)) return setWasRefused(true);

    unansweredRequest.current = getRequest();
    const result = await createShareLink(client, bikeId, unansweredRequest.current);
    if (!result.isOk) return showCreationFailure(result.error);
    unansweredRequest.current = null;
    await cacheServerRecords({ shareLinks: [result.value] });
    showSuccess(t('sharing.newLink.created'));
  });

  return { createLink, isCreating, isBlockedByChanges: wasRefused && hasQueuedChange };
}
