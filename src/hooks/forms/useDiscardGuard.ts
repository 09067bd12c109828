import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/common/useConfirm';

import { useUnloadWarning } from './useUnloadWarning';

/** Asks before any navigation discards changes. Returns a setter that suspends the question. */
export function useDiscardGuard(hasChanges: boolean): (isExitAllowed: boolean) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  // A ref, because a save navigates before the next render.
  const isExitAllowedRef = useRef(false);

  useUnloadWarning(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldExit =
      isExitAllowedRef.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (shouldExit) navigation.dispatch(data.action);
  });

  return useCallback((isExitAllowed) => {
    isExitAllowedRef.current = isExitAllowed;
  }, []);
}
