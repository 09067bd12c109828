import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentList } from '@/components/appointments/AppointmentList';
import { Button } from '@/components/Button';
import { CardSectionList } from '@/components/CardSectionList';
import { EmptyState } from '@/components/EmptyState';
import { GradientHeader } from '@/components/GradientHeader';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ShopRow } from '@/components/shops/ShopRow';
import { FirstSyncPlaceholder } from '@/components/sync/FirstSyncPlaceholder';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { listUpcomingAppointments } from '@/domain/appointments';
import { useToday } from '@/hooks/common/useToday';
import { useRecords } from '@/hooks/data/useRecords';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';

export function ShopsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasCompletedFirstSync } = useSyncStatus();
  const shops = [...useRecords('shops')].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const appointments = listUpcomingAppointments(useRecords('appointmentRequests'), useToday());
  const isLoading = shops.length === 0 && !hasCompletedFirstSync;
  const addShop = (): void => navigation.navigate('ShopEditor');

  const header = (
    <GradientHeader
      width="narrow"
      title={t('shops.title')}
      subtitle={isLoading ? undefined : t('shops.count', { count: shops.length })}
      actions={
        <IconButton variant="headerFilled" icon="add" label={t('shops.add')} onPress={addShop} />
      }
    >
      <SyncIndicator />
    </GradientHeader>
  );

  if (isLoading) {
    return (
      <Screen header={header}>
        <FirstSyncPlaceholder />
      </Screen>
    );
  }
  if (shops.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="storefront"
          title={t('shops.empty.title')}
          message={t('shops.empty.message')}
        >
          <Button icon="add" label={t('shops.empty.action')} onPress={addShop} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <CardSectionList
        header={
          appointments.length > 0 ? <AppointmentList appointments={appointments} /> : undefined
        }
        sections={[{ key: 'shops', title: t('shops.saved'), data: shops }]}
        renderRow={(shop) => <ShopRow shop={shop} />}
      />
    </Screen>
  );
}
