import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { getBikeModelName } from '@/domain/bikes';
import { getShareUrl } from '@/domain/sharing/shareLinks';
import { useConfirm } from '@/hooks/common/useConfirm';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useApiClient } from '@/hooks/data/useApiClient';
import { useCacheServerRecords } from '@/hooks/data/useCacheServerRecords';
import { useUser } from '@/hooks/data/useUser';
import { getFailureText } from '@/i18n/failures';
import { revokeShareLink } from '@/services/api/shareLinks';
import { CAN_SHARE_URL, shareUrl } from '@/services/shareUrl';
import type { Bike, ShareLink } from '@/types/records';

export interface ShareLinkActions {
  url: string;
  copyLink(): Promise<void>;
  /** Null without a share sheet. */
  shareLink: (() => Promise<void>) | null;
  /** Asks for a confirmation first. */
  revokeLink(): void;
}

export function useShareLinkActions(link: ShareLink, bike: Bike): ShareLinkActions {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const confirm = useConfirm();
  const client = useApiClient();
  const cacheServerRecords = useCacheServerRecords();
  const url = getShareUrl(useUser().publicUrl, link);

  async function copyLink(): Promise<void> {
    if (await setStringAsync(url).catch(() => false)) showSuccess(t('sharing.links.copied'));
    else showError(t('sharing.links.copyFailure'));
  }

  async function shareLink(): Promise<void> {
    const title = t('sharing.history.documentTitle', { bikeName: getBikeModelName(bike) });
    await shareUrl(url, title).catch(() => showError(t('sharing.links.shareFailure')));
  }

  const [revokeLink] = useSingleRun(async () => {
    const isConfirmed = await confirm({
      title: t('sharing.turnOff.title'),
      message: t('sharing.turnOff.message'),
      confirmLabel: t('sharing.turnOff.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await revokeShareLink(client, link.id);
    if (!result.isOk) {
      return showError(getFailureText(t, result.error.code), t('sharing.turnOff.failure'));
    }
    await cacheServerRecords({ shareLinks: [result.value] });
    showSuccess(t('sharing.turnOff.done'));
  });

  return { url, copyLink, shareLink: CAN_SHARE_URL ? shareLink : null, revokeLink };
}
