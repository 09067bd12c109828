import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import type { AppointmentDetails } from '@/hooks/appointments/useAppointmentDetails';
import { useFormatters } from '@/hooks/common/useFormatters';

import { APPOINTMENT_APPEARANCE } from './appointmentAppearance';
import { NoEmailBanner } from './NoEmailBanner';

export function AppointmentStatusBanner({
  details,
}: {
  details: AppointmentDetails;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { appointment, status, shop, shopName } = details;
  const appearance = APPOINTMENT_APPEARANCE[status];

  if (status === 'confirmed') {
    const title = appointment.scheduledAt
      ? formatDate(new Date(appointment.scheduledAt), 'dateTime')
      : t('appointments.status.confirmed');
    return (
      <Banner
        {...appearance}
        title={title}
        message={t('appointments.detail.confirmedMessage', { shop: shopName })}
      />
    );
  }
  if (status !== 'sent' && !shop) {
    return (
      <Banner
        icon="storefront"
        title={t('appointments.deletedShop.title')}
        message={t('appointments.deletedShop.message')}
      />
    );
  }
  if (status !== 'sent' && shop?.email === '') return <NoEmailBanner shop={shop} />;
  const editShopAction = {
    label: t('shops.edit'),
    onPress: () => navigation.navigate('ShopEditor', { shopId: shop?.id }),
  };
  return (
    <Banner
      {...appearance}
      title={t(`appointments.detail.${status}Title`)}
      message={t(`appointments.detail.${status}Message`)}
      action={status === 'failed' ? editShopAction : undefined}
    />
  );
}
