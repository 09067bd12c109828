import { useTranslation } from 'react-i18next';

import { type Confirmation, useConfirm } from './useConfirm';

export type DeletionTexts = Pick<Confirmation, 'title' | 'message'>;

/** Returns a function that asks whether to delete something. */
export function useConfirmDeletion(): (texts: DeletionTexts) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (texts) => confirm({ ...texts, confirmLabel: t('common.delete'), isDestructive: true });
}
