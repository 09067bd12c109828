import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import type { RepairStatus } from '@/domain/repairs';
import { useConfirm } from '@/hooks/common/useConfirm';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useToday } from '@/hooks/common/useToday';
import { useDeleteRecord } from '@/hooks/data/useDeleteRecord';
import { usePreferences } from '@/hooks/data/usePreferences';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { type Form, useForm } from '@/hooks/forms/useForm';
import type { RepairItem } from '@/types/records';

import { type RepairOutput, useRepairSchema } from './useRepairSchema';

type TextProperty = 'estimate' | 'actualCost' | 'completedDate';

type RepairFormValues = Omit<RepairOutput, TextProperty> & Record<TextProperty, string>;

export interface RepairFormOptions {
  bikeId: string;
  repair: RepairItem | undefined;
  initialStatus: RepairStatus | undefined;
}

export function useRepairForm({ bikeId, repair, initialStatus }: RepairFormOptions): {
  form: Form<RepairFormValues>;
  openServiceLog(): void;
  confirmDeletion(): Promise<void>;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { formatInput } = useFormatters();
  const { currencyDefault } = usePreferences();
  const today = useToday();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const saveChanges = useSaveChanges();
  const deleteRecord = useDeleteRecord();
  const [id] = useState(() => repair?.id ?? createId());

  function openServiceLog(): void {
    navigation.dispatch(StackActions.replace('LogService', { bikeId, repairId: id }));
  }

  async function offerServiceLog(): Promise<void> {
    const shouldLog = await confirm({
      title: t('repairs.offerLog.title'),
      message: t('repairs.offerLog.message'),
      confirmLabel: t('repairs.offerLog.confirm'),
      cancelLabel: t('repairs.offerLog.cancel'),
    });
    if (shouldLog) openServiceLog();
    else goBack();
  }

  const form = useForm<RepairFormValues, RepairOutput>({
    initialValues: {
      title: repair?.title ?? '',
      kind: repair?.kind ?? 'repair',
      status: initialStatus ?? repair?.status ?? 'planned',
      currency: repair?.currency ?? currencyDefault,
      estimate: formatInput(repair?.estimate ?? null),
      actualCost: formatInput(repair?.actualCost ?? null),
      completedDate: repair?.completedDate ?? today,
      links: repair?.links ?? [],
      notes: repair?.notes ?? '',
    },
    schema: useRepairSchema(),
    async onSubmit(values) {
      const isDone = values.status === 'done';
      const record = {
        logId: null,
        ...repair,
        ...values,
        id,
        bikeId,
        links: values.links.filter((url) => url !== ''),
      };
      if (!(await saveChanges([{ entity: 'repairItems', record }]))) return;
      if (isDone && repair?.status !== 'done' && record.logId === null) await offerServiceLog();
      else goBack();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const texts = {
      title: t('repairs.delete.title', { title: form.initialValues.title }),
      message: t(repair?.logId ? 'repairs.delete.messageWithLog' : 'repairs.delete.message'),
    };
    if (!(await deleteRecord({ entity: 'repairItems', deletedId: id }, texts))) return;
    form.allowExit();
    goBack();
  }

  return { form, openServiceLog, confirmDeletion };
}
