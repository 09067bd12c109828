import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { Section } from '@/components/Section';
import { ShowMoreRow } from '@/components/ShowMoreRow';
import { extendVisibleIds, type VisitJob } from '@/domain/logging/visitJobs';
import type { Bike } from '@/types/records';

import { VisitJobRow } from './VisitJobRow';

interface VisitJobsFieldProps {
  bike: Bike;
  visitJobs: readonly VisitJob[];
  jobIds: readonly string[];
  onChange(jobIds: string[]): void;
}

/** The checklist of jobs done. It is memoized, so that typing in another field skips its rows. */
export const VisitJobsField = memo(function VisitJobsField({
  bike,
  visitJobs,
  jobIds,
  onChange,
}: VisitJobsFieldProps): ReactElement {
  const { t } = useTranslation();
  const [shownIds, setShownIds] = useState<readonly string[]>([]);
  const visibleIds = extendVisibleIds(shownIds, visitJobs, false);
  if (visibleIds.length > shownIds.length) setShownIds(visibleIds);

  const visibleJobs = visibleIds.flatMap(
    (id) => visitJobs.find(({ due }) => due.job.id === id) ?? [],
  );
  const hiddenCount = visitJobs.length - visibleJobs.length;

  function setIsChecked(jobId: string, isChecked: boolean): void {
    onChange(isChecked ? [...jobIds, jobId] : jobIds.filter((id) => id !== jobId));
  }

  return (
    <Section title={t('history.form.jobs')}>
      <CardList>
        {visibleJobs.map((visitJob) => (
          <VisitJobRow
            key={visitJob.due.job.id}
            {...visitJob}
            bike={bike}
            onChange={(isChecked) => setIsChecked(visitJob.due.job.id, isChecked)}
          />
        ))}
        {hiddenCount > 0 && (
          <ShowMoreRow
            title={t('history.form.showMore', { count: hiddenCount })}
            onPress={() => setShownIds(extendVisibleIds(visibleIds, visitJobs, true))}
          />
        )}
      </CardList>
    </Section>
  );
});
