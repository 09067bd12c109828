import { useConfirmDiscard } from './useConfirmDiscard';

/** Wraps the `onClose` of a sheet, so that it asks before it discards the changes of `form`. */
export function useGuardedClose(
  form: { dirty: boolean },
  onClose: () => void,
): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();
  return async () => {
    if (!form.dirty || (await confirmDiscard())) onClose();
  };
}
