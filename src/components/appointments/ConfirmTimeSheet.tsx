import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldLayout';
import { FormSheet } from '@/components/form/FormSheet';
import { Text } from '@/components/Text';
import { useConfirmationForm } from '@/hooks/appointments/useConfirmationForm';
import type { AppointmentRequest } from '@/types/records';

export function ConfirmTimeSheet({
  appointment,
  onClose,
}: {
  appointment: AppointmentRequest;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useConfirmationForm(appointment, onClose);
  return (
    <FormSheet
      form={form}
      title={t('appointments.confirm.title')}
      icon="event-available"
      onClose={onClose}
      submitLabel={t('appointments.confirm.action')}
    >
      <FieldRow>
        <DateField name="date" label={t('appointments.confirm.date')} />
        <DateField name="time" mode="time" label={t('appointments.confirm.time')} />
      </FieldRow>
      {appointment.calendarEventId !== null && (
        <Text variant="detail" tone="neutral">
          {t('appointments.confirm.calendarHint')}
        </Text>
      )}
    </FormSheet>
  );
}
