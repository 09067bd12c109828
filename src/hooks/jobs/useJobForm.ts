import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';

import { useServices } from '@/context/ServicesContext';
import type { BikeStatus } from '@/domain/bikeStatus';
import { createCustomJob, type EditableJobFields } from '@/domain/customJob';
import { useToday } from '@/hooks/common/useToday';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { type Form, useForm } from '@/hooks/forms/useForm';
import type { MaintenanceJob } from '@/types/records';

import { type JobIntervalValues, useJobIntervalFields } from './useJobIntervalFields';
import { type LastDoneValues, useLastDoneFields } from './useLastDoneFields';

export type JobFormValues = JobIntervalValues &
  LastDoneValues &
  Pick<MaintenanceJob, 'name' | 'note' | 'active' | 'isRecurring'>;

/** Edits `job`, or adds a custom job when it is undefined. */
export function useJobForm(
  { bike, meters }: BikeStatus,
  job: MaintenanceJob | undefined,
  onSaved: () => void,
): Form<JobFormValues> {
  const { t } = useTranslation();
  const { createId } = useServices();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const fields = useFieldSchemas();
  const intervals = useJobIntervalFields(bike, job);
  const lastDone = useLastDoneFields(bike, meters, job);

  return useForm({
    initialValues: {
      name: job?.name ?? '',
      ...intervals.initialValues,
      ...lastDone.initialValues,
      note: job?.note ?? '',
      isRecurring: job?.isRecurring ?? true,
      active: job?.active ?? true,
    },
    schema: object({
      name: fields.name.required(t('jobs.editor.nameRequired')),
      note: fields.note,
      isRecurring: boolean().required(),
      active: boolean().required(),
    })
      .concat(intervals.schema)
      .concat(lastDone.schema),
    async onSubmit({ name, note, isRecurring, active, ...output }) {
      const edits: EditableJobFields = {
        name,
        note,
        isRecurring,
        active,
        ...intervals.toJobFields(output),
        ...lastDone.toJobFields(output),
      };
      const record = job
        ? { ...job, ...edits }
        : createCustomJob({ id: createId(), bikeId: bike.id }, edits, meters, today);
      if (await saveChanges([{ entity: 'jobs', record }])) onSaved();
    },
  });
}
