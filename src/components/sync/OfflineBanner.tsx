import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';

/** For the few actions that need a connection. `message` says which. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!useSyncStatus().isOffline) return null;
  return (
    <Banner icon="cloud-off" tone="due_soon" title={t('failures.offline')} message={message} />
  );
}
