import { type DeletionTexts, useConfirmDeletion } from '@/hooks/common/useConfirmDeletion';
import type { Removal } from '@/types/records';

import { useSaveChanges } from './useSaveChanges';

/** Returns a function that asks first, and resolves to true once the deletion is stored. */
export function useDeleteRecord(): (removal: Removal, texts: DeletionTexts) => Promise<boolean> {
  const confirmDeletion = useConfirmDeletion();
  const saveChanges = useSaveChanges();
  return async (removal, texts) => (await confirmDeletion(texts)) && saveChanges([removal]);
}
