import { useTranslation } from 'react-i18next';

import { useConfirmDeletion } from '@/hooks/common/useConfirmDeletion';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import type { MaintenanceJob } from '@/types/records';

/** `leaveScreens` runs before the deletion, so that no screen shows the job as missing. */
export function useDeleteJob(job: MaintenanceJob, leaveScreens: () => void): () => void {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const confirmDeletion = useConfirmDeletion();
  const saveChanges = useSaveChanges();

  const [deleteJob] = useSingleRun(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('jobs.editor.deleteTitle', { name: job.name }),
      message: t('jobs.editor.deleteMessage'),
    });
    if (!isConfirmed) return;
    leaveScreens();
    if (await saveChanges([{ entity: 'jobs', deletedId: job.id }])) {
      showSuccess(t('jobs.editor.deleted'));
    }
  });
  return deleteJob;
}
