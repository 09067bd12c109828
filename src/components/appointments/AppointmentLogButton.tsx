import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { findAppointmentLog } from '@/domain/appointments';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import type { AppointmentRequest } from '@/types/records';

/** Logs the appointment's service, or opens its log once there is one. */
export function AppointmentLogButton({
  appointment,
}: {
  appointment: AppointmentRequest;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id: appointmentId, bikeId } = appointment;
  const log = findAppointmentLog(appointment, useBikeRecords('serviceLogs', bikeId));
  return log ? (
    <Button
      variant="secondary"
      icon="history"
      label={t('appointments.detail.openLog')}
      onPress={() => navigate('LogService', { bikeId, logId: log.id })}
    />
  ) : (
    <Button
      icon="add"
      label={t('appointments.detail.logService')}
      onPress={() => navigate('LogService', { bikeId, appointmentId })}
    />
  );
}
