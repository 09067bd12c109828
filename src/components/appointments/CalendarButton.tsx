import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAppointmentCalendar } from '@/hooks/appointments/useAppointmentCalendar';
import type { AppointmentDetails } from '@/hooks/appointments/useAppointmentDetails';

interface CalendarButtonProps {
  details: AppointmentDetails;
  scheduledAt: string;
  isSecondary?: boolean;
}

export function CalendarButton({
  details,
  scheduledAt,
  isSecondary,
}: CalendarButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isAdding, addToCalendar, saveCalendarFile } = useAppointmentCalendar(
    details,
    scheduledAt,
  );
  if (details.appointment.calendarEventId === null) {
    return (
      <Button
        variant={isSecondary ? 'secondary' : 'primary'}
        icon="event"
        label={t('appointments.calendar.add')}
        isLoading={isAdding}
        onPress={addToCalendar}
      />
    );
  }
  return (
    <>
      <Text role="status" variant="detailStrong" tone="ok" isCentered>
        {t('appointments.calendar.added')}
      </Text>
      <Button
        variant="secondary"
        label={t('appointments.calendar.saveFile')}
        onPress={saveCalendarFile}
      />
    </>
  );
}
