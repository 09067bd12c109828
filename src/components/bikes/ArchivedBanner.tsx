import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useArchiveBike } from '@/hooks/bikes/useArchiveBike';
import type { Bike } from '@/types/records';

export function ArchivedBanner({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const restoreBike = useArchiveBike(bike);
  return (
    <Banner
      icon="inventory-2"
      tone="neutral"
      title={t('garage.bike.archivedTitle')}
      message={t('garage.bike.archivedMessage')}
      action={{ label: t('garage.bike.restore'), onPress: restoreBike }}
    />
  );
}
