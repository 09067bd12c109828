import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { withSessionDates } from '@/domain/storage/sessions';
import { getSessionDates } from '@/domain/storageStatus';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useDeleteRecord } from '@/hooks/data/useDeleteRecord';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { type Form, useForm } from '@/hooks/forms/useForm';
import type { StorageSession } from '@/types/records';

export function useStoragePeriodForm(
  session: StorageSession,
  onClose: () => void,
): { form: Form<{ startDate: string; endDate: string }>; deletePeriod(): void } {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const deleteRecord = useDeleteRecord();
  const saveChanges = useSaveChanges();
  const dates = getSessionDates(session);
  const requiredDate = fields.pastDate.required(t('common.validation.date'));
  const endDateSchema = requiredDate.test(
    'order',
    t('storage.period.endBeforeStart'),
    (endDate, { parent }) => !endDate || !parent.startDate || endDate >= parent.startDate,
  );

  const form = useForm({
    initialValues: { startDate: dates.startDate, endDate: dates.endDate ?? '' },
    schema: object({
      startDate: requiredDate,
      endDate: session.endedAt === null ? fields.pastDate : endDateSchema,
    }),
    onSubmit: async ({ startDate, endDate }) => {
      const record = withSessionDates(session, startDate, endDate);
      if (await saveChanges([{ entity: 'storageSessions', record }])) onClose();
    },
  });

  const [deletePeriod] = useSingleRun(async () => {
    const texts = {
      title: t('storage.period.deleteTitle'),
      message: t('storage.period.deleteMessage'),
    };
    if (await deleteRecord({ entity: 'storageSessions', deletedId: session.id }, texts)) onClose();
  });

  return { form, deletePeriod };
}
