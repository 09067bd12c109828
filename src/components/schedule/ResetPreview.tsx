import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { JobIcon } from '@/components/jobs/JobIcon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { ScheduleReset } from '@/domain/schedule/resetSchedule';
import type { JobDraft } from '@/domain/schedule/types';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useJobText } from '@/hooks/jobs/useJobText';
import type { Bike } from '@/types/records';

interface PreviewRow {
  job: Omit<JobDraft, 'id'>;
  change?: string;
}

/** Lists what a reset does to each job. */
export function ResetPreview({ bike, reset }: { bike: Bike; reset: ScheduleReset }): ReactElement {
  const { t } = useTranslation();
  const { formatIntervals } = useJobText(bike);
  const currentJobs = useBikeRecords('jobs', bike.id);

  function describeChange(job: JobDraft): string | undefined {
    const currentJob = currentJobs.find(({ id }) => id === job.id);
    if (currentJob === undefined) return undefined;
    const intervals = formatIntervals(currentJob);
    if (intervals !== formatIntervals(job)) return t('schedule.reset.was', { value: intervals });
    if (currentJob.name !== job.name) return t('schedule.reset.was', { value: currentJob.name });
    return job.active && !currentJob.active ? t('schedule.reset.wasOff') : undefined;
  }

  const updatedRows = reset.updatedJobs.map((job) => ({ job, change: describeChange(job) }));
  const sections: [name: 'changed' | 'added' | 'deactivated' | 'unchanged', PreviewRow[]][] = [
    ['changed', updatedRows.filter(({ change }) => change !== undefined)],
    ['added', reset.addedJobs.map((job) => ({ job }))],
    ['deactivated', reset.deactivatedJobs.map((job) => ({ job }))],
    ['unchanged', updatedRows.filter(({ change }) => change === undefined)],
  ];

  return (
    <>
      {sections
        .filter(([, rows]) => rows.length > 0)
        .map(([name, rows]) => (
          <Section key={name} title={t(`schedule.reset.${name}`)}>
            <CardList>
              {rows.map(({ job, change }, index) => (
                <ListRow
                  key={index}
                  leading={<JobIcon job={job} tone={job.active ? 'primary' : 'neutral'} />}
                  title={job.name}
                  subtitle={formatIntervals(job)}
                >
                  {change !== undefined && (
                    <Text variant="detail" tone="due_soon">
                      {change}
                    </Text>
                  )}
                </ListRow>
              ))}
            </CardList>
          </Section>
        ))}
    </>
  );
}
