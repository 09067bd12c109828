import { useTranslation } from 'react-i18next';
import { array, mixed, object, type ObjectSchema, string } from 'yup';

import { LIMITS } from '@/domain/limits';
import type { RepairStatus } from '@/domain/repairs';
import { completeWebUrl, getWebHost } from '@/domain/webLinks';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { hiddenFieldSchema } from '@/hooks/forms/hiddenFieldSchema';
import type { RepairItem } from '@/types/records';

export type RepairOutput = Pick<
  RepairItem,
  | 'title'
  | 'kind'
  | 'status'
  | 'currency'
  | 'estimate'
  | 'actualCost'
  | 'completedDate'
  | 'links'
  | 'notes'
>;

export function useRepairSchema(): ObjectSchema<RepairOutput> {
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
      otherwise: () => hiddenFieldSchema,
    }),
    links: array(link).required(),
    notes: fields.note,
  });
}
