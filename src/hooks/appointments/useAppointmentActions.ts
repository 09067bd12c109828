import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/common/useGoBack';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useApiClient } from '@/hooks/data/useApiClient';
import { useCacheServerRecords } from '@/hooks/data/useCacheServerRecords';
import { useDeleteRecord } from '@/hooks/data/useDeleteRecord';
import { useSyncNow } from '@/hooks/data/useSyncNow';
import { sendAppointmentEmail } from '@/services/api/appointments';

import type { AppointmentDetails } from './useAppointmentDetails';

interface AppointmentActions {
  isSending: boolean;
  sendRequest(): void;
  confirmDeletion(): Promise<void>;
}

export function useAppointmentActions({
  appointment: { id },
  email,
}: AppointmentDetails): AppointmentActions {
  const { t } = useTranslation();
  const client = useApiClient();
  const syncNow = useSyncNow();
  const cacheServerRecords = useCacheServerRecords();
  const deleteRecord = useDeleteRecord();
  const goBack = useGoBack();
  const { showFailure } = useToast();

  const [sendRequest, isSending] = useSingleRun(async () => {
    // The server reads the request, its bike and its shop from the synced records.
    const syncResult = await syncNow();
    const result = syncResult.isOk
      ? await sendAppointmentEmail(client, { id, ...email })
      : syncResult;
    if (result.isOk) await cacheServerRecords({ appointmentRequests: [result.value] });
    else showFailure(result.error);
  });

  async function confirmDeletion(): Promise<void> {
    const texts = {
      title: t('appointments.delete.title'),
      message: t('appointments.delete.message'),
    };
    if (await deleteRecord({ entity: 'appointmentRequests', deletedId: id }, texts)) goBack();
  }

  return { isSending, sendRequest, confirmDeletion };
}
