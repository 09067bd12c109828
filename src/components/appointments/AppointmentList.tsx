import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { getAppointmentStatus } from '@/domain/appointments';
import { getBikeName } from '@/domain/bikes';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useRecord } from '@/hooks/data/useRecord';
import type { AppointmentRequest } from '@/types/records';

import { APPOINTMENT_APPEARANCE } from './appointmentAppearance';

function AppointmentRow({ appointment }: { appointment: AppointmentRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const bike = useRecord('bikes', appointment.bikeId);
  const shop = useRecord('shops', appointment.shopId);
  const status = getAppointmentStatus(appointment);
  const { icon, tone } = APPOINTMENT_APPEARANCE[status];
  const dateText = appointment.scheduledAt
    ? formatDate(new Date(appointment.scheduledAt), 'dateTime')
    : appointment.preferredDates.map((date) => formatDate(date, 'monthDay')).join(', ');
  return (
    <ListRow
      leading={<IconTile name={icon} tone={tone} />}
      title={[bike && getBikeName(bike), shop?.name ?? appointment.shopName]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    >
      <Text variant="detail" tone="neutral">
        <Text variant="detailStrong" tone={tone}>
          {t(`appointments.status.${status}`)}
        </Text>
        {` · ${dateText || t('appointments.anyDay')}`}
      </Text>
    </ListRow>
  );
}

export function AppointmentList({
  appointments,
}: {
  appointments: readonly AppointmentRequest[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('appointments.listTitle')}>
      <CardList>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </CardList>
    </Section>
  );
}
