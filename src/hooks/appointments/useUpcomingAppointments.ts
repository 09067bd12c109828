import { listUpcomingAppointments } from '@/domain/appointments';
import { useToday } from '@/hooks/common/useToday';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import type { AppointmentRequest } from '@/types/records';

export function useUpcomingAppointments(bikeId: string): AppointmentRequest[] {
  return listUpcomingAppointments(useBikeRecords('appointmentRequests', bikeId), useToday());
}
