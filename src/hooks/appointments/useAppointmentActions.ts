import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/common/useConfirm';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useToast } from '@/hooks/common/useToast';
import { useApiClient } from '@/hooks/data/useApiClient';
import { useCacheServerRecords } from '@/hooks/data/useCacheServerRecords';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useSyncNow } from '@/hooks/data/useSyncNow';
import { sendAppointmentEmail } from '@/services/api/appointments';

import type { AppointmentDetails } from './useAppointmentDetails';

interface AppointmentActions {
  isSending: boolean;
  sendRequest(): Promise<void>;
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
  const saveChanges = useSaveChanges();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const { showFailure } = useToast();
  const [isSending, setIsSending] = useState(false);

  return {
    isSending,
    async sendRequest() {
      setIsSending(true);
      // The server reads the request, its bike and its shop from the synced records.
      const syncResult = await syncNow();
      const result = syncResult.isOk
        ? await sendAppointmentEmail(client, { id, ...email })
        : syncResult;
      if (result.isOk) await cacheServerRecords({ appointmentRequests: [result.value] });
      else showFailure(result.error);
      setIsSending(false);
    },
    async confirmDeletion() {
      const isConfirmed = await confirm({
        title: t('appointments.delete.title'),
        message: t('appointments.delete.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed && (await saveChanges([{ entity: 'appointmentRequests', deletedId: id }])))
        goBack();
    },
  };
}
