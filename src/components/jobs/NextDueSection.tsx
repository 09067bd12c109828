import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { BikeStatus } from '@/domain/bikeStatus';
import { type JobDue, listLimits } from '@/domain/due';
import { compareLimits, type DueLimit } from '@/domain/dueLimits';
import { forecastDueDate } from '@/domain/forecast';
import { useUsageRates } from '@/hooks/bikes/useUsageRates';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useToday } from '@/hooks/common/useToday';
import { useJobText } from '@/hooks/jobs/useJobText';
import { spacing } from '@/theme/tokens';

const LIMIT_ICONS: Record<DueLimit['kind'], IconName> = {
  distance: 'speed',
  hours: 'timer',
  time: 'event',
};

/** Each limit of a job with its due point, the nearer one first. */
export function NextDueSection({ status, due }: { status: BikeStatus; due: JobDue }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatMeterValue, formatLimit, formatForecast } = useJobText(status.bike);
  const forecastDate = forecastDueDate(due, useUsageRates(status), useToday());
  const limits = listLimits(due).sort(compareLimits);

  function formatDuePoint(limit: DueLimit): string {
    if (limit.kind === 'time') return t('jobs.detail.dueOn', { date: formatDate(limit.dueDate) });
    if (limit.dueDashValue < 0) return t('jobs.detail.dueOnOldMeter');
    return t('jobs.detail.dueAt', { value: formatMeterValue(limit.kind, limit.dueDashValue) });
  }

  return (
    <Section
      title={t('jobs.detail.nextDue')}
      footnote={
        forecastDate
          ? t('jobs.detail.forecast', { forecast: formatForecast(forecastDate) })
          : undefined
      }
    >
      <CardList>
        {limits.length === 0 && (
          <ListRow title={t('jobs.noLimit')} subtitle={t('jobs.detail.noLimit')} />
        )}
        {limits.map((limit) => (
          <ListRow
            key={limit.kind}
            leading={<Icon name={LIMIT_ICONS[limit.kind]} />}
            title={formatDuePoint(limit)}
          >
            <Text variant="detail" tone={limit.status === 'ok' ? 'neutral' : limit.status}>
              {formatLimit(limit)}
            </Text>
            <View style={styles.progress}>
              <ProgressBar fraction={limit.progress} tone={limit.status} />
            </View>
          </ListRow>
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({ progress: { paddingTop: spacing.sm } });
