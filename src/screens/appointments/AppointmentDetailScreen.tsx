import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentLogButton } from '@/components/appointments/AppointmentLogButton';
import { AppointmentStatusBanner } from '@/components/appointments/AppointmentStatusBanner';
import { AppointmentSummary } from '@/components/appointments/AppointmentSummary';
import { CalendarButton } from '@/components/appointments/CalendarButton';
import { ConfirmTimeSheet } from '@/components/appointments/ConfirmTimeSheet';
import { EmailPreview } from '@/components/appointments/EmailPreview';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { getScheduledDate } from '@/domain/appointments';
import { useAppointmentActions } from '@/hooks/appointments/useAppointmentActions';
import { useAppointmentDetails } from '@/hooks/appointments/useAppointmentDetails';
import { useToday } from '@/hooks/common/useToday';
import { useRecord } from '@/hooks/data/useRecord';
import type { RootScreenProps } from '@/types/navigation';
import type { AppointmentRequest, Bike } from '@/types/records';

export function AppointmentDetailScreen({
  route,
}: RootScreenProps<'AppointmentDetail'>): ReactElement {
  const appointment = useRecord('appointmentRequests', route.params.appointmentId);
  const bike = useRecord('bikes', appointment?.bikeId);
  if (!appointment || !bike) return <MissingRecordScreen />;
  return <AppointmentDetail appointment={appointment} bike={bike} />;
}

function AppointmentDetail({
  appointment,
  bike,
}: {
  appointment: AppointmentRequest;
  bike: Bike;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const details = useAppointmentDetails(appointment, bike);
  const { isSending, sendRequest, confirmDeletion } = useAppointmentActions(details);
  const [isSettingTime, setIsSettingTime] = useState(false);

  const { id: appointmentId, scheduledAt } = appointment;
  const isUnsent = details.status === 'draft' || details.status === 'failed';
  const recipient = isUnsent ? details.shop?.email : undefined;
  const scheduledDate = getScheduledDate(appointment);
  const timeButton = {
    label: t(scheduledAt ? 'appointments.detail.changeTime' : 'appointments.detail.setTime'),
    onPress: () => setIsSettingTime(true),
  };

  function renderMainAction(): ReactElement {
    if (recipient) {
      const label = t(
        details.status === 'failed' ? 'appointments.detail.retry' : 'appointments.detail.send',
      );
      return <Button icon="send" label={label} isLoading={isSending} onPress={sendRequest} />;
    }
    if (scheduledDate !== null && scheduledDate <= today) {
      return <AppointmentLogButton appointment={appointment} />;
    }
    if (scheduledAt) return <CalendarButton details={details} scheduledAt={scheduledAt} />;
    return <Button icon="event" {...timeButton} />;
  }

  const editButton = (
    <IconButton
      icon="edit"
      label={t('appointments.detail.editRequest')}
      onPress={() => navigate('AppointmentRequest', { appointmentId })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('appointments.title')} actions={isUnsent && editButton} />}
      footer={renderMainAction()}
    >
      {!!recipient && <OfflineBanner message={t('appointments.detail.offline')} />}
      <AppointmentStatusBanner details={details} />
      {recipient ? (
        <EmailPreview email={details.email} recipient={recipient} />
      ) : (
        <AppointmentSummary details={details} />
      )}
      <Column gap="sm">
        {scheduledAt && scheduledDate === today && (
          <CalendarButton details={details} scheduledAt={scheduledAt} isSecondary />
        )}
        {!!(recipient || scheduledAt) && <Button variant="secondary" {...timeButton} />}
        <Button
          variant="dangerText"
          label={t('appointments.delete.action')}
          onPress={confirmDeletion}
        />
      </Column>
      {isSettingTime && (
        <ConfirmTimeSheet appointment={appointment} onClose={() => setIsSettingTime(false)} />
      )}
    </Screen>
  );
}
