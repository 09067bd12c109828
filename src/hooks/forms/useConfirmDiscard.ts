import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/common/useConfirm';

/** Returns a function that asks whether to discard the changes of a form. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
