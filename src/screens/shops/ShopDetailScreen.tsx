import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentList } from '@/components/appointments/AppointmentList';
import { Button } from '@/components/Button';
import { CardSectionList } from '@/components/CardSectionList';
import { GradientHeader } from '@/components/GradientHeader';
import { LogRow } from '@/components/history/LogRow';
import { IconButton } from '@/components/IconButton';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { ShopContactCard } from '@/components/shops/ShopContactCard';
import { Column } from '@/components/Stack';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useRecord } from '@/hooks/data/useRecord';
import { useRecords } from '@/hooks/data/useRecords';
import { useShopServices } from '@/hooks/shops/useShopServices';
import type { RootScreenProps } from '@/types/navigation';

export function ShopDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ShopDetail'>): ReactElement {
  const { shopId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const shop = useRecord('shops', shopId);
  const services = useShopServices(shopId);
  const appointments = useRecords('appointmentRequests')
    .filter((appointment) => appointment.shopId === shopId)
    .reverse();
  if (!shop) return <MissingRecordScreen />;

  const editShop = (): void => navigation.navigate('ShopEditor', { shopId });
  return (
    <Screen
      isScrollable={false}
      header={
        <GradientHeader
          width="narrow"
          title={shop.name}
          isTitleLong
          onBack={goBack}
          actions={
            <IconButton variant="header" icon="edit" label={t('shops.edit')} onPress={editShop} />
          }
        >
          <SyncIndicator />
        </GradientHeader>
      }
      footer={
        <Button
          icon="event"
          label={t('appointments.request')}
          onPress={() => navigation.navigate('AppointmentRequest', { shopId })}
        />
      }
    >
      <CardSectionList
        header={
          <Column>
            <ShopContactCard shop={shop} onEdit={editShop} />
            {appointments.length > 0 && <AppointmentList appointments={appointments} />}
            {services.length === 0 && (
              <Section title={t('shops.services')} footnote={t('shops.noServices')} />
            )}
          </Column>
        }
        sections={
          services.length > 0
            ? [{ key: 'services', title: t('shops.services'), data: services }]
            : []
        }
        renderRow={({ log, bike }) => <LogRow log={log} bike={bike} isYearShown isBikeShown />}
      />
    </Screen>
  );
}
