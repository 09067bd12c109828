import type { BikeEntityName, RecordOf } from '@/types/records';

import { useAccountState } from './useAccountState';

/** The records of `entity` by bike id, in creation order. A bike without any has no key. */
export function useRecordsByBike<Entity extends BikeEntityName>(
  entity: Entity,
): ReadonlyMap<string, readonly RecordOf<Entity>[]> {
  return useAccountState(({ records }) => records[entity].byBike);
}
