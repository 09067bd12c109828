import { deleteEntry } from '@/domain/readings/corrections';
import { listChanges, type MeterRecords } from '@/domain/readings/meterRecords';
import { useToast } from '@/hooks/common/useToast';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';

/** Deletes a reading or a log, and corrects the job baselines that were taken from it. */
export function useDeleteEntry(
  records: MeterRecords,
): (entryId: string, successMessage: string) => Promise<void> {
  const saveChanges = useSaveChanges();
  const { showSuccess } = useToast();
  return async (entryId, successMessage) => {
    const changes = listChanges(records, deleteEntry(records, entryId));
    if (await saveChanges(changes)) showSuccess(successMessage);
  };
}
