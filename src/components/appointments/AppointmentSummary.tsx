import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ShopRow } from '@/components/shops/ShopRow';
import { getBikeModelName, getBikeName } from '@/domain/bikes';
import type { AppointmentDetails } from '@/hooks/appointments/useAppointmentDetails';
import { useFormatters } from '@/hooks/common/useFormatters';

export function AppointmentSummary({ details }: { details: AppointmentDetails }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { appointment, bike, shop, shopName, jobNames } = details;
  const openDates = appointment.scheduledAt ? [] : appointment.preferredDates;
  const rows: { icon: IconName; title: string; text: string }[] = [
    { icon: 'two-wheeler', title: getBikeName(bike), text: getBikeModelName(bike) },
    {
      icon: 'event',
      title: t('appointments.form.dates'),
      text: openDates.map((date) => formatDate(date, 'weekday')).join('\n'),
    },
    { icon: 'build', title: t('appointments.form.jobs'), text: jobNames.join('\n') },
    { icon: 'notes', title: t('appointments.form.message'), text: appointment.message },
  ];
  return (
    <CardList>
      {shop ? (
        <ShopRow shop={shop} />
      ) : (
        <ListRow leading={<IconTile name="storefront" />} title={shopName} />
      )}
      {rows
        .filter(({ text }) => text !== '')
        .map(({ icon, title, text }) => (
          <ListRow key={icon} leading={<IconTile name={icon} />} title={title} subtitle={text} />
        ))}
    </CardList>
  );
}
