import type { EntityName, RecordOf } from '@/types/records';

import { useAccountState } from './useAccountState';

export function useRecord<Entity extends EntityName>(
  entity: Entity,
  id: string | null | undefined,
): RecordOf<Entity> | undefined {
  return useAccountState(({ records }) => (id ? records[entity].byId.get(id) : undefined));
}
