import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { getJobIconName } from '@/components/jobs/JobIcon';
import { JobIntervalFields } from '@/components/jobs/JobIntervalFields';
import { LastDoneFields } from '@/components/jobs/LastDoneFields';
import { Text } from '@/components/Text';
import type { BikeMeters } from '@/domain/odometer';
import type { ProposedJob } from '@/domain/schedule/startJobs';
import { useForm } from '@/hooks/forms/useForm';
import { useJobIntervalFields } from '@/hooks/jobs/useJobIntervalFields';
import { useLastDoneFields } from '@/hooks/jobs/useLastDoneFields';
import type { JobTextBike } from '@/i18n/jobText';

interface ProposedJobSheetProps {
  bike: JobTextBike;
  meters: BikeMeters;
  job: ProposedJob;
  onSubmit(edit: Partial<ProposedJob>): void;
  onClose(): void;
}

/** Edits the intervals and last-done point of a job that is not saved yet. */
export function ProposedJobSheet({
  bike,
  meters,
  job,
  onSubmit,
  onClose,
}: ProposedJobSheetProps): ReactElement {
  const { t } = useTranslation();
  const intervals = useJobIntervalFields(bike, job);
  const lastDone = useLastDoneFields(bike, meters, job);
  const form = useForm({
    initialValues: { ...intervals.initialValues, ...lastDone.initialValues },
    schema: intervals.schema.concat(lastDone.schema),
    isGuarded: false,
    onSubmit: async (output) => {
      onSubmit({ ...intervals.toJobFields(output), ...lastDone.toJobFields(output) });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={job.name}
      icon={getJobIconName(job)}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <LastDoneFields bike={bike} />
      <JobIntervalFields bike={bike} />
      {job.note !== '' && <Text variant="detail">{job.note}</Text>}
    </FormSheet>
  );
}
