import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/common/useConfirm';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import type { MaintenanceJob } from '@/types/records';

/** `leaveScreens` runs before the deletion, so that no screen shows the job as missing. */
export function useDeleteJob(job: MaintenanceJob, leaveScreens: () => void): () => void {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();

  const [deleteJob] = useSingleRun(async () => {
    const isConfirmed = await confirm({
      title: t('jobs.editor.deleteTitle', { name: job.name }),
      message: t('jobs.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    leaveScreens();
    if (await saveChanges([{ entity: 'jobs', deletedId: job.id }])) {
      showSuccess(t('jobs.editor.deleted'));
    }
  });
  return deleteJob;
}
