import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useServices } from '@/context/ServicesContext';
import { LIMITS } from '@/domain/limits';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToday } from '@/hooks/common/useToday';
import { useDeleteRecord } from '@/hooks/data/useDeleteRecord';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { type Form, useForm } from '@/hooks/forms/useForm';
import type { BatteryCheck, StorageSession } from '@/types/records';

export interface BatteryCheckFormOptions {
  session: StorageSession;
  /** Null for a new check. */
  check: BatteryCheck | null;
  onClose(): void;
}

export function useBatteryCheckForm({ session, check, onClose }: BatteryCheckFormOptions): {
  form: Form<{ voltage: string; date: string; note: string }>;
  deleteCheck(): void;
} {
  const { t } = useTranslation();
  const services = useServices();
  const { formatInput } = useFormatters();
  const fields = useFieldSchemas();
  const today = useToday();
  const deleteRecord = useDeleteRecord();
  const saveChanges = useSaveChanges();

  const form = useForm({
    initialValues: {
      voltage: formatInput(check?.voltage ?? null),
      date: check?.date ?? today,
      note: check?.note ?? '',
    },
    schema: object({
      voltage: fields.createNumber({ max: LIMITS.voltage, decimalCount: 2 }),
      date: fields.pastDate.required(t('common.validation.date')),
      note: fields.note,
    }),
    onSubmit: async (values) => {
      const identity = check ?? {
        id: services.createId(),
        bikeId: session.bikeId,
        sessionId: session.id,
      };
      const record = { ...identity, ...values };
      if (await saveChanges([{ entity: 'batteryChecks', record }])) onClose();
    },
  });

  const [deleteCheck] = useSingleRun(async () => {
    const texts = { title: t('storage.battery.deleteTitle') };
    if (check && (await deleteRecord({ entity: 'batteryChecks', deletedId: check.id }, texts))) {
      onClose();
    }
  });

  return { form, deleteCheck };
}
