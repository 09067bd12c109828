import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { Section } from '@/components/Section';
import { ShowMoreRow } from '@/components/ShowMoreRow';
import { Text } from '@/components/Text';
import type { BikeStatus } from '@/domain/bikeStatus';
import { useFormField } from '@/hooks/forms/useFormField';
import { useJobText } from '@/hooks/jobs/useJobText';

/** Lists the due and the requested jobs at first, and the others on demand. */
export function RequestedJobsField({ status }: { status: BikeStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { formatStatus } = useJobText(status.bike);
  const { value: jobIds, setValue: setJobIds } = useFormField<string[]>('jobIds');
  const [initialJobIds] = useState(jobIds);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownJobs = status.activeJobs.filter(
    (due) => isExpanded || due.status !== 'ok' || initialJobIds.includes(due.job.id),
  );
  const hiddenCount = status.activeJobs.length - shownJobs.length;
  if (status.activeJobs.length === 0) return null;
  return (
    <Section title={t('appointments.form.jobs')}>
      <CardList>
        {shownJobs.map((due) => (
          <CheckRow
            key={due.job.id}
            title={due.job.name}
            isChecked={jobIds.includes(due.job.id)}
            onChange={(isChecked) =>
              setJobIds(
                isChecked ? [...jobIds, due.job.id] : jobIds.filter((id) => id !== due.job.id),
              )
            }
          >
            <Text variant="detail" tone={due.status === 'ok' ? 'neutral' : due.status}>
              {formatStatus(due)}
            </Text>
          </CheckRow>
        ))}
        {hiddenCount > 0 && (
          <ShowMoreRow
            title={t('history.form.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CardList>
    </Section>
  );
}
