import type { AppointmentRequest, RepairItem, ServiceLog } from '@/types/records';

import type { CalendarDate } from '../dates';
import { UNSAVED_TIMESTAMPS } from '../readings/meterRecords';
import type { MeterValues } from '../readings/meterValues';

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
  currentValues: MeterValues;
  /** The jobs that the form lists. Any other job of the sources is left out. */
  activeJobIds: readonly string[];
}

/** Returns the log that the form opens with. Current meter values apply only to today. */
export function createLogDraft(
  { id, bikeId, today, currency, currentValues, activeJobIds }: LogDefaults,
  { jobId, repair, appointment }: LogSources,
): ServiceLog {
  const date = repair?.completedDate ?? today;
  return {
    id,
    bikeId,
    ...UNSAVED_TIMESTAMPS,
    date,
    ...(date === today ? currentValues : { odometer: null, engineHours: null }),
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
