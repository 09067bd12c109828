import type { EntityName, RecordOf } from '@/types/records';

/** Parents first. */
export const ENTITY_NAMES: readonly EntityName[] = [
  'bikes',
  'shops',
  'odometerReadings',
  'jobs',
  'serviceLogs',
  'repairItems',
  'appointmentRequests',
  'storageSessions',
  'batteryChecks',
  'reminderPrefs',
  'shareLinks',
];

export type SyncedRecord = RecordOf<EntityName>;

export type RecordEntry = {
  [Entity in EntityName]: { entity: Entity; record: RecordOf<Entity>; isDeleted?: undefined };
}[EntityName];

export interface Tombstone {
  entity: EntityName;
  record: { id: string; updatedAt: string };
  isDeleted: true;
}

/** One version of a record, as the cache and the queue store it. */
export type Entry = RecordEntry | Tombstone;

/** Every field through which a record can refer to another. */
export interface References {
  id: string;
  bikeId?: string;
  sessionId?: string;
  shopId?: string | null;
  logId?: string | null;
  jobIds?: string[];
}

/** Identifies one edit of a record, also across browser tabs. */
export function getVersion({ record }: Entry): string {
  return `${record.id}@${record.updatedAt}`;
}

export function listReferencedIds(record: References): string[] {
  const { bikeId, sessionId, shopId, logId, jobIds = [] } = record;
  return [bikeId, sessionId, shopId, logId, ...jobIds].filter((id) => typeof id === 'string');
}

/** Whether the record was deleted together with its bike or storage session. */
export function hasDeletedParent(record: References, isDeleted: (id: string) => boolean): boolean {
  const { bikeId, sessionId } = record;
  return (
    (bikeId !== undefined && isDeleted(bikeId)) || (sessionId !== undefined && isDeleted(sessionId))
  );
}

/** Clears optional references to deleted records. Returns `record` itself when it has none. */
export function clearDeletedReferences<Record extends References>(
  record: Record,
  isDeleted: (id: string) => boolean,
): Record {
  let result = record;
  if (record.shopId && isDeleted(record.shopId)) result = { ...result, shopId: null };
  if (record.logId && isDeleted(record.logId)) result = { ...result, logId: null };
  if (record.jobIds?.some(isDeleted)) {
    result = { ...result, jobIds: record.jobIds.filter((id) => !isDeleted(id)) };
  }
  return result;
}
