import { listRecords } from '@/store/recordIndex';
import type { EntityName, RecordOf } from '@/types/records';

import { useAccountState } from './useAccountState';

/** All records of `entity`, in creation order. */
export function useRecords<Entity extends EntityName>(entity: Entity): readonly RecordOf<Entity>[] {
  return useAccountState(({ records }) => listRecords<RecordOf<Entity>>(records[entity]));
}
