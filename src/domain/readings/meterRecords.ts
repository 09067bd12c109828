import type {
  Bike,
  Change,
  MaintenanceJob,
  OdometerReading,
  ServiceLog,
  StorageSession,
} from '@/types/records';

import { type BikeMeters, type Meter, METER_FIELDS, type MeterRecord, toTotal } from '../odometer';

/** The records of one bike that an entered meter value can affect. */
export interface MeterRecords {
  bike: Bike;
  readings: readonly OdometerReading[];
  logs: readonly ServiceLog[];
  jobs: readonly MaintenanceJob[];
  sessions: readonly StorageSession[];
}

/** A reading or a log with its entity name. */
export type MeterEntry =
  | { entity: 'odometerReadings'; record: OdometerReading }
  | { entity: 'serviceLogs'; record: ServiceLog };

/**
 * The timestamps of a record that is not saved yet. They order it after every stored record of
 * its date, as the store's own timestamps will.
 */
export const UNSAVED_TIMESTAMPS = {
  createdAt: '9999-12-31T00:00:00.000Z',
  updatedAt: '9999-12-31T00:00:00.000Z',
} as const;

export function listMeterEntries({ readings, logs }: MeterRecords): MeterEntry[] {
  return [
    ...readings.map((record) => ({ entity: 'odometerReadings' as const, record })),
    ...logs.map((record) => ({ entity: 'serviceLogs' as const, record })),
  ];
}

export function getRecordTotal(
  record: MeterRecord,
  meter: Meter,
  meters: BikeMeters,
): number | null {
  const dashValue = record[METER_FIELDS[meter].value];
  return dashValue === null ? null : toTotal(meters[meter], dashValue, record);
}

function replaceRecord<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((storedItem) => (storedItem.id === item.id ? item : storedItem))
    : [...items, item];
}

export function withEntry(records: MeterRecords, { entity, record }: MeterEntry): MeterRecords {
  return entity === 'serviceLogs'
    ? { ...records, logs: replaceRecord(records.logs, record) }
    : { ...records, readings: replaceRecord(records.readings, record) };
}

export function withoutEntry(records: MeterRecords, entryId: string): MeterRecords {
  return {
    ...records,
    readings: records.readings.filter(({ id }) => id !== entryId),
    logs: records.logs.filter(({ id }) => id !== entryId),
  };
}

export function findEntry(records: MeterRecords, entryId: string): MeterEntry | undefined {
  return listMeterEntries(records).find(({ record }) => record.id === entryId);
}

const ENTITY_NAMES = {
  readings: 'odometerReadings',
  logs: 'serviceLogs',
  jobs: 'jobs',
  sessions: 'storageSessions',
} as const;

function toDraft({ createdAt, updatedAt, ...fields }: { createdAt: string; updatedAt: string }) {
  return createdAt === UNSAVED_TIMESTAMPS.createdAt ? fields : { ...fields, createdAt };
}

/** Returns the changes that turn `before` into `after`. Records are compared by reference. */
export function listChanges(before: MeterRecords, after: MeterRecords): Change[] {
  return (['readings', 'logs', 'jobs', 'sessions'] as const).flatMap((key) => {
    const entity = ENTITY_NAMES[key];
    const unchangedRecords = new Set<object>(before[key]);
    const remainingIds = new Set(after[key].map(({ id }) => id));
    const upserts = after[key]
      .filter((record) => !unchangedRecords.has(record))
      .map((record) => ({ entity, record: toDraft(record) }) as Change);
    const removals = before[key]
      .filter(({ id }) => !remainingIds.has(id))
      .map(({ id }) => ({ entity, deletedId: id }));
    return [...upserts, ...removals];
  });
}
