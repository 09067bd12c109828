import type {
  BatteryCheck,
  Bike,
  MaintenanceJob,
  OdometerReading,
  ReminderPrefs,
  ServiceLog,
  StorageSession,
} from '@/types/records';

import { type CalendarDate, countDaysBetween } from './dates';
import { type BikeDue, getBikeDue, type JobDue } from './due';
import { getStorageStatus, type StorageStatus } from './storageStatus';

export interface BikeStatusInputs {
  bike: Bike;
  jobs: readonly MaintenanceJob[];
  readings: readonly OdometerReading[];
  logs: readonly ServiceLog[];
  sessions: readonly StorageSession[];
  batteryChecks: readonly BatteryCheck[];
  preferences: ReminderPrefs;
  today: CalendarDate;
}

export interface BikeStatus extends BikeDue, StorageStatus {
  bike: Bike;
}

export function getBikeStatus(inputs: BikeStatusInputs): BikeStatus {
  const { bike, preferences, today } = inputs;
  const due = getBikeDue(inputs, preferences, today);
  const storage = getStorageStatus({ ...inputs, meters: due.meters }, preferences, today);
  return { bike, ...due, ...storage };
}

/** Returns the bike whose odometer check-in has been due the longest. */
export function findOdometerCheckIn(statuses: readonly BikeStatus[]): BikeStatus | undefined {
  return statuses
    .filter(({ nextCheckIn }) => nextCheckIn.kind === 'odometer' && nextCheckIn.isDue)
    .sort((first, second) =>
      countDaysBetween(second.nextCheckIn.dueDate, first.nextCheckIn.dueDate),
    )[0];
}

export function findJobDue(status: BikeDue, jobId: string | undefined): JobDue | undefined {
  return [...status.activeJobs, ...status.inactiveJobs].find((due) => due.job.id === jobId);
}
