import type { ReactElement } from 'react';

import { useUpcomingAppointments } from '@/hooks/appointments/useUpcomingAppointments';
import type { Bike } from '@/types/records';

import { AppointmentList } from './AppointmentList';

export function UpcomingAppointments({ bike }: { bike: Bike }): ReactElement | null {
  const appointments = useUpcomingAppointments(bike.id);
  return appointments.length > 0 ? <AppointmentList appointments={appointments} /> : null;
}
