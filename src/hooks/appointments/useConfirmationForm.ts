import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useServices } from '@/context/ServicesContext';
import { getScheduledDate } from '@/domain/appointments';
import { toLocalDate } from '@/domain/dates';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { type Form, useForm } from '@/hooks/forms/useForm';
import type { AppointmentRequest } from '@/types/records';

const DEFAULT_TIME = '09:00';

export function useConfirmationForm(
  appointment: AppointmentRequest,
  onSaved: () => void,
): Form<{ date: string; time: string }> {
  const { t } = useTranslation();
  const services = useServices();
  const fields = useFieldSchemas();
  const saveChanges = useSaveChanges();
  return useForm({
    isGuarded: false,
    initialValues: {
      date: getScheduledDate(appointment) ?? appointment.preferredDates[0] ?? '',
      time: appointment.scheduledAt ? lightFormat(appointment.scheduledAt, 'HH:mm') : DEFAULT_TIME,
    },
    schema: object({
      date: fields.date.required(t('appointments.confirm.dateRequired')),
      time: string().required(t('appointments.confirm.timeRequired')),
    }),
    async onSubmit({ date, time }) {
      const scheduledAt = toLocalDate(`${date}T${time}`).toISOString();
      const record = {
        ...appointment,
        scheduledAt,
        confirmedAt: services.getCurrentTime().toISOString(),
        // An event at the old time no longer stands for this appointment.
        calendarEventId:
          scheduledAt === appointment.scheduledAt ? appointment.calendarEventId : null,
      };
      if (await saveChanges([{ entity: 'appointmentRequests', record }])) onSaved();
    },
  });
}
