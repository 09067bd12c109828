import type { AppointmentRequest, RepairItem, ServiceLog } from '@/types/records';

import { getScheduledDate } from '../appointments';
import type { CalendarDate } from '../dates';
import { UNSAVED_TIMESTAMPS } from '../readings/meterRecords';

/** What a new log starts from. */
export interface LogSources {
  jobId?: string;
  repair?: RepairItem;
  appointment?: AppointmentRequest;
}

export interface LogDefaults {
  id: string;
  bikeId: string;
  today: CalendarDate;
  currency: string;
  /** The jobs that the form lists. Any other job of the sources is left out. */
  activeJobIds: readonly string[];
}

/** Returns a new log without meter values, dated when its source says that the work was done. */
export function createLogDraft(
  { id, bikeId, today, currency, activeJobIds }: LogDefaults,
  { jobId, repair, appointment }: LogSources,
): ServiceLog {
  const workDate = repair?.completedDate ?? (appointment && getScheduledDate(appointment));
  return {
    id,
    bikeId,
    ...UNSAVED_TIMESTAMPS,
    date: workDate && workDate < today ? workDate : today,
    odometer: null,
    engineHours: null,
    jobIds: activeJobIds.filter(
      (activeId) => activeId === jobId || appointment?.jobIds.includes(activeId),
    ),
    title: repair?.title ?? '',
    cost: repair?.actualCost ?? null,
    currency: repair?.currency ?? currency,
    shopId: appointment?.shopId ?? null,
    shopName: appointment?.shopName ?? '',
    placeText: '',
    notes: repair?.notes ?? '',
    privateNotes: true,
    importId: null,
    importFingerprint: null,
  };
}
