import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { JobDue } from '@/domain/due';
import { toServicePoint } from '@/domain/lastDone';
import type { JobText } from '@/i18n/jobText';

interface LastDoneSectionProps {
  due: JobDue;
  jobText: JobText;
  onEdit(): void;
}

export function LastDoneSection({ due, jobText, onEdit }: LastDoneSectionProps): ReactElement {
  const { t } = useTranslation();
  const { job, lastDone } = due;
  const lastDonePoint = jobText.formatPoint(toServicePoint(lastDone));
  const baselinePoint = jobText.formatPoint({
    date: job.baselineDate,
    distance: job.baselineOdometer,
    hours: job.baselineEngineHours,
  });
  return (
    <Section title={t('jobs.lastDone.label')}>
      <CardList>
        {lastDonePoint === '' ? (
          <ListRow
            leading={<Icon name="help-outline" />}
            title={t(due.isUnsure ? 'jobs.lastDone.mode.unsure' : 'jobs.noRecord')}
            subtitle={
              due.isUnsure
                ? t('jobs.lastDone.hint.unsure')
                : t('jobs.detail.baseline', { point: baselinePoint })
            }
            onPress={onEdit}
          />
        ) : (
          <ListRow
            leading={<Icon name="history" />}
            title={lastDonePoint}
            onPress={lastDone.isLogged ? undefined : onEdit}
          />
        )}
      </CardList>
    </Section>
  );
}
