import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { CardList } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import type { DueLimit } from '@/domain/dueLimits';
import type { TripPlan } from '@/domain/trip';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useJobText } from '@/hooks/jobs/useJobText';
import type { Tone } from '@/theme/colors';
import type { Bike, MaintenanceJob } from '@/types/records';

import { JobIcon } from './JobIcon';

interface TripJobRowProps extends Pick<ListRowProps, 'subtitle' | 'trailing'> {
  job: MaintenanceJob;
  tone: Tone;
}

function TripJobRow({ job, tone, ...props }: TripJobRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      {...props}
      leading={<JobIcon job={job} tone={tone} />}
      title={job.name}
      onPress={() => navigation.navigate('JobDetail', { bikeId: job.bikeId, jobId: job.id })}
    />
  );
}

export function TripResults({ bike, plan }: { bike: Bike; plan: TripPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatAmount, formatRemainder } = useJobText(bike);
  const { beforeTrip, duringTrip, hasUncheckedLimits: isPartial } = plan;
  const jobCount = new Set([...beforeTrip, ...duringTrip.map(({ due }) => due)]).size;

  function formatTripPoint(limit: DueLimit): string {
    return limit.kind === 'time'
      ? t('jobs.trip.onDate', { date: formatDate(limit.dueDate) })
      : t('jobs.trip.afterAmount', { amount: formatAmount(limit) });
  }

  if (jobCount === 0) {
    return (
      <EmptyState
        isCompact
        icon={isPartial ? 'map' : 'check-circle'}
        tone={isPartial ? 'primary' : 'ok'}
        title={t(isPartial ? 'jobs.trip.partialTitle' : 'jobs.trip.clearTitle')}
        message={t(isPartial ? 'jobs.trip.partialMessage' : 'jobs.trip.clearMessage')}
      />
    );
  }
  return (
    <>
      <Banner
        icon="map"
        title={t('jobs.trip.summary', { count: jobCount })}
        message={t(isPartial ? 'jobs.trip.partialMessage' : 'jobs.trip.summaryMessage')}
      />
      {beforeTrip.length > 0 && (
        <Section title={t('jobs.trip.before')}>
          <CardList>
            {beforeTrip.map((due) => (
              <TripJobRow
                key={due.job.id}
                job={due.job}
                tone={due.status}
                subtitle={formatRemainder(due)}
              />
            ))}
          </CardList>
        </Section>
      )}
      {duringTrip.length > 0 && (
        <Section title={t('jobs.trip.during')}>
          <CardList>
            {duringTrip.map(({ due, limit, occurrenceCount: count }) => (
              <TripJobRow
                key={due.job.id}
                job={due.job}
                tone="due_soon"
                subtitle={formatTripPoint(limit)}
                trailing={
                  count > 1 ? <Pill label={t('jobs.trip.occurrences', { count })} /> : undefined
                }
              />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}
