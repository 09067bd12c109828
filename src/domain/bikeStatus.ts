import type {
  BatteryCheck,
  Bike,
  MaintenanceJob,
  OdometerReading,
  ReminderPrefs,
  ServiceLog,
  StorageSession,
} from '@/types/records';

import type { CalendarDate } from './dates';
import { type BikeDue, getBikeDue } from './due';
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
