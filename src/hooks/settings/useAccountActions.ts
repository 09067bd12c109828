import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/auth/useSession';
import { type Confirmation, useConfirm } from '@/hooks/common/useConfirm';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { useUser } from '@/hooks/data/useUser';
import { resetLocation } from '@/services/resetLocation';

interface AccountActions {
  isDeleting: boolean;
  confirmSignOut(): Promise<void>;
  confirmDeletion(): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError, showFailure } = useToast();
  const { signOut, deleteAccount } = useSession();
  const { email } = useUser();
  const { pendingCount } = useSyncStatus();
  const [startDeletion, isDeleting] = useSingleRun(async () => {
    const result = await deleteAccount();
    if (result.isOk) resetLocation();
    else showFailure(result.error);
  });

  const signOutConfirmation: Confirmation =
    pendingCount > 0
      ? {
          title: t('settings.signOut.unsyncedTitle', { count: pendingCount }),
          message: t('settings.signOut.unsyncedMessage'),
          confirmLabel: t('settings.signOut.unsyncedAction'),
          isDestructive: true,
        }
      : {
          title: t('settings.signOut.title'),
          message: t('settings.signOut.message'),
          confirmLabel: t('settings.signOut.action'),
        };

  return {
    isDeleting,
    async confirmSignOut() {
      if (!(await confirm(signOutConfirmation))) return;
      resetLocation();
      await signOut().catch(() => showError(t('settings.signOut.failure')));
    },
    async confirmDeletion() {
      const isConfirmed = await confirm({
        title: t('settings.deleteAccount.title'),
        message: t('settings.deleteAccount.message', { email }),
        confirmLabel: t('settings.deleteAccount.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) startDeletion();
    },
  };
}
