import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array, mixed, object, string } from 'yup';

import { useServices } from '@/context/ServicesContext';
import { LIMITS } from '@/domain/limits';
import type { RepairStatus } from '@/domain/repairs';
import { completeWebUrl, getWebHost } from '@/domain/webLinks';
import { useConfirm } from '@/hooks/common/useConfirm';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useToday } from '@/hooks/common/useToday';
import { usePreferences } from '@/hooks/data/usePreferences';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { type Form, useForm } from '@/hooks/forms/useForm';
import type { RepairItem } from '@/types/records';

export interface RepairFormValues extends Pick<
  RepairItem,
  'title' | 'kind' | 'status' | 'currency' | 'links' | 'notes'
> {
  estimate: string;
  actualCost: string;
  completedDate: string;
}

export interface RepairFormOptions {
  bikeId: string;
  repair: RepairItem | undefined;
  initialStatus: RepairStatus | undefined;
}

function useRepairSchema() {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const link = string()
    .transform(completeWebUrl)
    .max(LIMITS.urlLength, t('common.validation.tooLong', { max: LIMITS.urlLength }))
    .test('webUrl', t('repairs.form.linkInvalid'), (url) => !url || getWebHost(url) !== null)
    .defined()
    .default('');
  return object({
    title: fields.name.required(t('repairs.form.titleRequired')),
    kind: mixed<RepairItem['kind']>().required(),
    status: mixed<RepairStatus>().required(),
    currency: string().required(),
    estimate: fields.amount,
    actualCost: fields.amount,
    completedDate: fields.pastDate.when('status', {
      is: 'done',
      then: (schema) => schema.required(t('repairs.form.completedDateRequired')),
    }),
    links: array(link).required(),
    notes: fields.note,
  });
}

export function useRepairForm({ bikeId, repair, initialStatus }: RepairFormOptions): {
  form: Form<RepairFormValues>;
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
  const [id] = useState(() => repair?.id ?? createId());

  async function offerServiceLog(): Promise<void> {
    const shouldLog = await confirm({
      title: t('repairs.offerLog.title'),
      message: t('repairs.offerLog.message'),
      confirmLabel: t('repairs.offerLog.confirm'),
      cancelLabel: t('repairs.offerLog.cancel'),
    });
    if (shouldLog)
      navigation.dispatch(StackActions.replace('LogService', { bikeId, repairId: id }));
    else goBack();
  }

  const form = useForm({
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
        completedDate: isDone ? values.completedDate : null,
      };
      if (!(await saveChanges([{ entity: 'repairItems', record }]))) return;
      if (isDone && repair?.status !== 'done' && record.logId === null) await offerServiceLog();
      else goBack();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('repairs.delete.title', { title: form.initialValues.title }),
      message: t(repair?.logId ? 'repairs.delete.messageWithLog' : 'repairs.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await saveChanges([{ entity: 'repairItems', deletedId: id }]))) return;
    form.allowExit();
    goBack();
  }

  return { form, confirmDeletion };
}
