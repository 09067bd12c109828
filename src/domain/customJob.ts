import type { Draft, MaintenanceJob } from '@/types/records';

import type { CalendarDate } from './dates';
import type { BikeMeters } from './odometer';

/** The properties that the rider enters in the job editor. */
export type EditableJobFields = Pick<
  MaintenanceJob,
  | 'name'
  | 'note'
  | 'active'
  | 'isRecurring'
  | 'distanceInterval'
  | 'hourInterval'
  | 'monthInterval'
  | 'isLastDoneUnknown'
  | 'lastDoneDate'
  | 'lastDoneOdometer'
  | 'lastDoneEngineHours'
>;

/** Returns a job whose baseline is `today` and the current values of `meters`. */
export function createCustomJob(
  identity: Pick<MaintenanceJob, 'id' | 'bikeId'>,
  edits: EditableJobFields,
  meters: BikeMeters,
  today: CalendarDate,
): Draft<MaintenanceJob> {
  return {
    ...identity,
    ...edits,
    key: null,
    groupTag: null,
    custom: true,
    baselineDate: today,
    baselineOdometer: meters.distance.dashValue,
    baselineEngineHours: meters.hours.dashValue,
  };
}
