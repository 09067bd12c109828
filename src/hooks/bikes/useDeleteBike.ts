import { useTranslation } from 'react-i18next';

import { getBikeName } from '@/domain/bikes';
import { useConfirmDeletion } from '@/hooks/common/useConfirmDeletion';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import type { Bike } from '@/types/records';

/** `leaveScreens` runs before the deletion, so that no screen shows the bike as missing. */
export function useDeleteBike(bike: Bike, leaveScreens: () => void): () => void {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const confirmDeletion = useConfirmDeletion();
  const saveChanges = useSaveChanges();
  const recordsByEntity = [
    ['serviceLogs', useBikeRecords('serviceLogs', bike.id)],
    ['repairItems', useBikeRecords('repairItems', bike.id)],
    ['appointmentRequests', useBikeRecords('appointmentRequests', bike.id)],
    ['storageSessions', useBikeRecords('storageSessions', bike.id)],
    ['shareLinks', useBikeRecords('shareLinks', bike.id).filter((link) => link.active)],
  ] as const;

  function describeLoss(): string {
    const countedItems = recordsByEntity
      .filter(([, records]) => records.length > 0)
      .map(([entity, records]) => t(`bikes.delete.${entity}`, { count: records.length }));
    const list = [t('bikes.delete.basics'), ...countedItems].map((item) => `• ${item}`).join('\n');
    const hints = bike.archived ? [] : [t('bikes.delete.archiveHint')];
    return [t('bikes.delete.message'), list, ...hints].join('\n\n');
  }

  const [deleteBike] = useSingleRun(async () => {
    const name = getBikeName(bike);
    const isConfirmed = await confirmDeletion({
      title: t('bikes.delete.title', { name }),
      message: describeLoss(),
    });
    if (!isConfirmed) return;
    leaveScreens();
    if (await saveChanges([{ entity: 'bikes', deletedId: bike.id }])) {
      showSuccess(t('bikes.delete.done', { name }));
    }
  });
  return deleteBike;
}
