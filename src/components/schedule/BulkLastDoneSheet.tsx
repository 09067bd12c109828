import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { array, string } from 'yup';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/form/FieldLayout';
import { FormSheet } from '@/components/form/FormSheet';
import { LastDoneFields } from '@/components/jobs/LastDoneFields';
import { SectionTitle } from '@/components/Section';
import { Row } from '@/components/Stack';
import type { BikeMeters } from '@/domain/odometer';
import { useForm } from '@/hooks/forms/useForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { type LastDoneJobFields, useLastDoneFields } from '@/hooks/jobs/useLastDoneFields';
import type { JobTextBike } from '@/i18n/jobText';

interface JobOption {
  id: string;
  name: string;
}

function JobChecklist({ jobs }: { jobs: readonly JobOption[] }): ReactElement {
  const { t } = useTranslation();
  const { value: jobIds, setValue, error } = useFormField<string[]>('jobIds');
  const hasAll = jobIds.length === jobs.length;
  const toggleJob = (id: string): void =>
    setValue(jobIds.includes(id) ? jobIds.filter((jobId) => jobId !== id) : [...jobIds, id]);
  const toggleAllButton = (
    <Button
      isCompact
      variant="text"
      label={t(hasAll ? 'schedule.lastDone.selectNone' : 'schedule.lastDone.selectAll')}
      onPress={() => setValue(hasAll ? [] : jobs.map(({ id }) => id))}
    />
  );
  return (
    <View>
      <SectionTitle title={t('schedule.lastDone.jobs')} trailing={toggleAllButton} />
      <FieldError error={error} />
      <Row isWrapping>
        {jobs.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={jobIds.includes(id)}
            onPress={() => toggleJob(id)}
          />
        ))}
      </Row>
    </View>
  );
}

interface BulkLastDoneSheetProps {
  bike: JobTextBike;
  meters: BikeMeters;
  jobs: readonly JobOption[];
  /** Resolves to false to keep the sheet open. */
  onSubmit(jobIds: string[], lastDone: LastDoneJobFields): Promise<boolean>;
  onClose(): void;
}

/** Gives several jobs the same last-done point. */
export function BulkLastDoneSheet({
  bike,
  meters,
  jobs,
  onSubmit,
  onClose,
}: BulkLastDoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const lastDone = useLastDoneFields(bike, meters);
  const form = useForm({
    initialValues: { ...lastDone.initialValues, lastDoneMode: 'known', jobIds: [] as string[] },
    schema: lastDone.schema.shape({
      jobIds: array(string().required()).required().min(1, t('schedule.lastDone.jobsRequired')),
    }),
    isGuarded: false,
    onSubmit: async (output) => {
      if (await onSubmit(output.jobIds, lastDone.toJobFields(output))) onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('schedule.lastDone.forSeveral')}
      submitLabel={t('schedule.lastDone.apply', { count: form.values.jobIds.length })}
      onClose={onClose}
    >
      <LastDoneFields bike={bike} />
      <JobChecklist jobs={jobs} />
    </FormSheet>
  );
}
