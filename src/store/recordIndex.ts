import type { EntityName, RecordOf } from '@/types/records';

import { ENTITY_NAMES, type Entry, type References, type SyncedRecord } from './entries';
import { createEntryResolver, getLatestEntry, type Snapshot } from './snapshot';
import type { Table } from './table';

export interface EntityIndex<Record> {
  byId: ReadonlyMap<string, Record>;
  /** Each list is in creation order. */
  byBike: ReadonlyMap<string, readonly Record[]>;
}

/** The records that screens show. Each part keeps its identity until one of its records changes. */
export type RecordIndex = { [Entity in EntityName]: EntityIndex<RecordOf<Entity>> };

export const EMPTY_RECORD_INDEX = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, { byId: new Map(), byBike: new Map() }]),
) as unknown as RecordIndex;

const sortedRecords = new WeakMap<object, readonly SyncedRecord[]>();

function compareByCreation(first: SyncedRecord, second: SyncedRecord): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? -1 : 1;
  return first.createdAt < second.createdAt ? -1 : 1;
}

/** All records of an entity in creation order, sorted on first use. */
export function listRecords<Record extends SyncedRecord>(
  index: EntityIndex<Record>,
): readonly Record[] {
  const records = sortedRecords.get(index) ?? [...index.byId.values()].sort(compareByCreation);
  sortedRecords.set(index, records);
  return records as readonly Record[];
}

function areRecordsEqual(
  first: SyncedRecord | undefined,
  second: SyncedRecord | undefined,
): boolean {
  if (first === second) return true;
  if (!first || !second || first.updatedAt !== second.updatedAt) return false;
  return (Object.keys({ ...first, ...second }) as (keyof SyncedRecord)[]).every(
    (field) =>
      first[field] === second[field] ||
      JSON.stringify(first[field]) === JSON.stringify(second[field]),
  );
}

function updateEntityIndex(
  index: EntityIndex<SyncedRecord>,
  changes: ReadonlyMap<string, SyncedRecord | undefined>,
): EntityIndex<SyncedRecord> {
  const byId = new Map(index.byId);
  const changedLists = new Map<string, SyncedRecord[]>();

  function getChangedList({ bikeId }: References): SyncedRecord[] | undefined {
    if (bikeId === undefined) return undefined;
    if (!changedLists.has(bikeId)) {
      changedLists.set(
        bikeId,
        index.byBike.get(bikeId)?.filter(({ id }) => !changes.has(id)) ?? [],
      );
    }
    return changedLists.get(bikeId);
  }

  changes.forEach((record, id) => {
    const previousRecord = byId.get(id);
    if (previousRecord) getChangedList(previousRecord);
    if (record) {
      byId.set(id, record);
      getChangedList(record)?.push(record);
    } else {
      byId.delete(id);
    }
  });

  const byBike = new Map(index.byBike);
  changedLists.forEach((records, bikeId) => {
    if (records.length > 0) byBike.set(bikeId, records.sort(compareByCreation));
    else byBike.delete(bikeId);
  });
  return { byId, byBike };
}

/** The entries of `table` that `otherTable` lacks or has in another version. */
function listDifferentEntries(table: Table, otherTable: Table): Entry[] {
  if (table === otherTable) return [];
  // Segments are immutable, so one that both tables hold has no different entry.
  return [...table.segments]
    .filter(([name, segment]) => otherTable.segments.get(name) !== segment)
    .flatMap(([, { entries }]) => entries ?? [])
    .filter((entry) => otherTable.entries.get(entry.record.id) !== entry);
}

function listAffectedEntries(previous: Snapshot, next: Snapshot): Entry[] {
  const changedEntries = [
    listDifferentEntries(next.cache, previous.cache),
    listDifferentEntries(next.queue, previous.queue),
    listDifferentEntries(previous.cache, next.cache),
    listDifferentEntries(previous.queue, next.queue),
  ].flat();
  const hasDeletionChanged = ({ record, isDeleted }: Entry): boolean =>
    isDeleted === true &&
    getLatestEntry(previous, record.id)?.isDeleted !== getLatestEntry(next, record.id)?.isDeleted;
  if (!changedEntries.some(hasDeletionChanged)) return changedEntries;
  // Any record may refer to the deleted one.
  return changedEntries.concat(
    [...previous.cache.entries.values()],
    [...previous.queue.entries.values()],
  );
}

/** Brings `index`, which reflects `previous`, up to `next`. */
export function updateRecordIndex(
  index: RecordIndex,
  previous: Snapshot,
  next: Snapshot,
): RecordIndex {
  const resolveEntry = createEntryResolver(next);
  const changes = new Map<EntityName, Map<string, SyncedRecord | undefined>>();
  listAffectedEntries(previous, next).forEach(({ entity, record: { id } }) => {
    const entry = getLatestEntry(next, id);
    const record = entry && resolveEntry(entry)?.record;
    if (areRecordsEqual(index[entity].byId.get(id), record)) return;
    changes.set(entity, (changes.get(entity) ?? new Map()).set(id, record));
  });
  if (changes.size === 0) return index;
  const changedIndexes = [...changes].map(([entity, records]) => [
    entity,
    updateEntityIndex(index[entity], records),
  ]);
  return { ...index, ...Object.fromEntries(changedIndexes) };
}
