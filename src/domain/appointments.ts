import type { AppointmentRequest, Schemas, ServiceLog } from '@/types/records';

import { addCalendarDays, type CalendarDate, toCalendarDate } from './dates';

export type AppointmentStatus = Schemas['AppointmentStatus'];

/** A request without a confirmed date stays listed this long after its last edit. */
const OPEN_REQUEST_DAY_COUNT = 30;

/** A shop can keep the bike this long before the work is done. */
const VISIT_DAY_COUNT = 14;

/** The server sets `status` the same way, but a confirmation must also show offline. */
export function getAppointmentStatus(appointment: AppointmentRequest): AppointmentStatus {
  return appointment.confirmedAt === null ? appointment.status : 'confirmed';
}

export function getScheduledDate({ scheduledAt }: AppointmentRequest): CalendarDate | null {
  return scheduledAt === null ? null : toCalendarDate(new Date(scheduledAt));
}

function isUpcoming(appointment: AppointmentRequest, today: CalendarDate): boolean {
  const scheduledDate = getScheduledDate(appointment);
  if (scheduledDate !== null) return scheduledDate >= today;
  const editDate = toCalendarDate(new Date(appointment.updatedAt));
  const expiryDate = addCalendarDays(editDate, OPEN_REQUEST_DAY_COUNT);
  return [expiryDate, ...appointment.preferredDates].some((date) => date >= today);
}

/** Confirmed appointments by time, then the requests that still wait for a date. */
export function listUpcomingAppointments(
  appointments: readonly AppointmentRequest[],
  today: CalendarDate,
): AppointmentRequest[] {
  const getTime = ({ scheduledAt }: AppointmentRequest): number =>
    scheduledAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(scheduledAt);
  return appointments
    .filter((appointment) => isUpcoming(appointment, today))
    .sort((first, second) => getTime(first) - getTime(second));
}

/** Finds the log at the appointment's shop, on its date or soon after, among its bike's `logs`. */
export function findAppointmentLog(
  appointment: AppointmentRequest,
  logs: readonly ServiceLog[],
): ServiceLog | undefined {
  const firstDate = getScheduledDate(appointment);
  if (firstDate === null || appointment.shopId === null) return undefined;
  const lastDate = addCalendarDays(firstDate, VISIT_DAY_COUNT);
  return logs.find(
    ({ shopId, date }) => shopId === appointment.shopId && date >= firstDate && date <= lastDate,
  );
}
