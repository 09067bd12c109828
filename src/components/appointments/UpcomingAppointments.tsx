import type { ReactElement } from 'react';

import { listUpcomingAppointments } from '@/domain/appointments';
import { useToday } from '@/hooks/common/useToday';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import type { Bike } from '@/types/records';

import { AppointmentList } from './AppointmentList';

export function UpcomingAppointments({ bike }: { bike: Bike }): ReactElement | null {
  const today = useToday();
  const appointments = listUpcomingAppointments(
    useBikeRecords('appointmentRequests', bike.id),
    today,
  );
  return appointments.length > 0 ? <AppointmentList appointments={appointments} /> : null;
}
