import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before any navigation discards changes. Returns a setter that suspends the question. */
export function useDiscardGuard(hasChanges: boolean): (isExitAllowed: boolean) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  // A ref, because a save navigates before the next render.
  const isExitAllowedRef = useRef(false);

  useUnloadWarning(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isExitAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback((isExitAllowed) => {
    isExitAllowedRef.current = isExitAllowed;
  }, []);
}
