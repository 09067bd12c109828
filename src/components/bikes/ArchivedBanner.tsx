import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { getBikeName } from '@/domain/bikes';
import { useToast } from '@/hooks/common/useToast';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import type { Bike } from '@/types/records';

export function ArchivedBanner({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const { showSuccess } = useToast();

  async function restoreBike(): Promise<void> {
    if (await saveChanges([{ entity: 'bikes', record: { ...bike, archived: false } }])) {
      showSuccess(t('garage.bike.restored', { name: getBikeName(bike) }));
    }
  }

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
