import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object, string } from 'yup';

import { useServices } from '@/context/ServicesContext';
import type { BikeStatus } from '@/domain/bikeStatus';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useToday } from '@/hooks/common/useToday';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { type Form, useForm } from '@/hooks/forms/useForm';
import type { AppointmentRequest, Shop } from '@/types/records';

export type RequestFormValues = Pick<
  AppointmentRequest,
  'bikeId' | 'shopId' | 'preferredDates' | 'jobIds' | 'message'
>;

export interface RequestFormOptions {
  /** The draft to edit. */
  appointment: AppointmentRequest | undefined;
  shops: readonly Shop[];
  initialShopId: string | null;
  initialStatus: BikeStatus;
}

export function listDueJobIds({ activeJobs }: BikeStatus): string[] {
  return activeJobs.filter((due) => due.status !== 'ok').map((due) => due.job.id);
}

/** Saves a draft and opens it. The rider sends it from there, after reading the email. */
export function useRequestForm({
  appointment,
  shops,
  initialShopId,
  initialStatus,
}: RequestFormOptions): Form<RequestFormValues> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const fields = useFieldSchemas();
  const today = useToday();
  const goBack = useGoBack();
  const saveChanges = useSaveChanges();
  const [id] = useState(() => appointment?.id ?? createId());
  // The rider may have picked another bike by the time that this one's statuses change.
  const [dueJobIds] = useState(() => listDueJobIds(initialStatus));

  return useForm({
    initialValues: {
      bikeId: initialStatus.bike.id,
      shopId: initialShopId,
      preferredDates: appointment?.preferredDates.length ? appointment.preferredDates : [''],
      jobIds: appointment?.jobIds ?? dueJobIds,
      message: appointment?.message ?? '',
    },
    schema: object({
      bikeId: string().required(),
      shopId: string().required(t('appointments.form.shopRequired')),
      preferredDates: array(
        fields.date.test(
          'future',
          t('appointments.form.datePast'),
          (date) => date === null || date >= today,
        ),
      ).required(),
      jobIds: array(string().required()).required(),
      message: fields.note.when('jobIds', {
        is: (jobIds: string[]) => jobIds.length === 0,
        then: (schema) => schema.required(t('appointments.form.workRequired')),
      }),
    }),
    async onSubmit(values) {
      const record = {
        status: 'draft' as const,
        scheduledAt: null,
        confirmedAt: null,
        calendarEventId: null,
        ...appointment,
        ...values,
        id,
        shopName: shops.find((shop) => shop.id === values.shopId)?.name ?? '',
        preferredDates: [...new Set(values.preferredDates.filter((date) => date !== null))],
      };
      if (!(await saveChanges([{ entity: 'appointmentRequests', record }]))) return;
      if (appointment) goBack();
      else navigation.dispatch(StackActions.replace('AppointmentDetail', { appointmentId: id }));
    },
  });
}
