import { useTranslation } from 'react-i18next';

import { type AppointmentStatus, getAppointmentStatus } from '@/domain/appointments';
import { getTrackedMeters } from '@/domain/odometer';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useRecord } from '@/hooks/data/useRecord';
import { useJobText } from '@/hooks/jobs/useJobText';
import { type AppointmentEmail, composeAppointmentEmail } from '@/i18n/appointmentEmail';
import type { AppointmentRequest, Bike, Shop } from '@/types/records';

export interface AppointmentDetails {
  appointment: AppointmentRequest;
  status: AppointmentStatus;
  bike: Bike;
  /** Undefined after the shop was deleted. */
  shop: Shop | undefined;
  shopName: string;
  jobNames: string[];
  email: AppointmentEmail;
}

export function useAppointmentDetails(
  appointment: AppointmentRequest,
  bike: Bike,
): AppointmentDetails {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatMeterValue } = useJobText(bike);
  const { meters } = useBikeStatus(bike);
  const jobs = useBikeRecords('jobs', bike.id);
  const shop = useRecord('shops', appointment.shopId);

  const shopName = shop?.name ?? appointment.shopName;
  const jobNames = appointment.jobIds.flatMap(
    (id) => jobs.find((job) => job.id === id)?.name ?? [],
  );
  const meterTexts = getTrackedMeters(bike).flatMap((meter) => {
    const { total } = meters[meter];
    return total === null ? [] : formatMeterValue(meter, total);
  });
  const facts = { appointment, bike, shopName, jobNames };
  const email = composeAppointmentEmail(t, formatters, { ...facts, meterTexts });
  return { ...facts, status: getAppointmentStatus(appointment), shop, email };
}
