import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { countDaysBetween } from '@/domain/dates';
import { listSessionChecks } from '@/domain/storage/battery';
import { getSessionDates } from '@/domain/storageStatus';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useJobText } from '@/hooks/jobs/useJobText';
import type { Bike, StorageSession } from '@/types/records';

import { StoragePeriodSheet } from './StoragePeriodSheet';

function PastPeriodRow({ bike, session }: { bike: Bike; session: StorageSession }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatDuration } = useJobText(bike);
  const [isEditing, setIsEditing] = useState(false);
  const checkCount = listSessionChecks(useBikeRecords('batteryChecks', bike.id), [session]).length;
  const dates = getSessionDates(session);
  const endDate = dates.endDate ?? dates.startDate;
  const duration = formatDuration(Math.max(1, countDaysBetween(dates.startDate, endDate)));
  return (
    <>
      <ListRow
        title={t('storage.period.range', {
          start: formatDate(dates.startDate),
          end: formatDate(endDate),
        })}
        subtitle={
          checkCount === 0 ? duration : t('storage.period.summary', { duration, count: checkCount })
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <StoragePeriodSheet bike={bike} session={session} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

export function PastPeriods({
  bike,
  sessions,
}: {
  bike: Bike;
  sessions: readonly StorageSession[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (sessions.length === 0) return null;
  return (
    <Section title={t('storage.period.past')}>
      <CardList>
        {sessions.map((session) => (
          <PastPeriodRow key={session.id} bike={bike} session={session} />
        ))}
      </CardList>
    </Section>
  );
}
