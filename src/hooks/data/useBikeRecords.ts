import type { BikeEntityName, RecordOf } from '@/types/records';

import { useAccountState } from './useAccountState';

export const NO_RECORDS: readonly never[] = [];

/** One bike's records of `entity`, in creation order. */
export function useBikeRecords<Entity extends BikeEntityName>(
  entity: Entity,
  bikeId: string,
): readonly RecordOf<Entity>[] {
  return useAccountState(({ records }) => records[entity].byBike.get(bikeId) ?? NO_RECORDS);
}
