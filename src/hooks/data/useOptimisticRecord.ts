import { useState } from 'react';

import type { RecordOf, Upsert, WritableEntityName } from '@/types/records';

import { useSaveChanges } from './useSaveChanges';

/**
 * For controls that save on every tap. The returned record includes edits that are still being
 * stored, so a quick second tap builds on the first. A failed save reverts them.
 */
export function useOptimisticRecord<Entity extends WritableEntityName>(
  entity: Entity,
  storedRecord: RecordOf<Entity>,
): [RecordOf<Entity>, (fields: Partial<RecordOf<Entity>>) => Promise<boolean>] {
  const saveChanges = useSaveChanges();
  const [pendingRecord, setPendingRecord] = useState<RecordOf<Entity> | null>(null);
  const record = pendingRecord ?? storedRecord;

  async function updateRecord(fields: Partial<RecordOf<Entity>>): Promise<boolean> {
    const nextRecord = { ...record, ...fields };
    setPendingRecord(nextRecord);
    const isSaved = await saveChanges([{ entity, record: nextRecord } as Upsert]);
    setPendingRecord((current) => (current === nextRecord ? null : current));
    return isSaved;
  }

  return [record, updateRecord];
}
