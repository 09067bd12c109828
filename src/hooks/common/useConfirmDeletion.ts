import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type Confirmation, useConfirm } from './useConfirm';

export type DeletionTexts = Pick<Confirmation, 'title' | 'message'>;

/** Returns a function that asks whether to delete something. A double tap asks once. */
export function useConfirmDeletion(): (texts: DeletionTexts) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isAskingRef = useRef(false);
  return async (texts) => {
    if (isAskingRef.current) return false;
    isAskingRef.current = true;
    const isConfirmed = await confirm({
      ...texts,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    isAskingRef.current = false;
    return isConfirmed;
  };
}
