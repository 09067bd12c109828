import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { OptionSheet } from '@/components/OptionSheet';
import { SearchInput } from '@/components/SearchInput';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { type HistoryFilter, isFilterActive, type LoggedJob } from '@/domain/history/search';
import { sumByCurrency } from '@/domain/money';
import { useFormatters } from '@/hooks/common/useFormatters';
import { spacing } from '@/theme/tokens';
import type { ServiceLog } from '@/types/records';

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
  loggedJobs: readonly LoggedJob[];
  matchingLogs: readonly ServiceLog[];
  onImport(): void;
}

function ResultSummary({ logs }: { logs: readonly ServiceLog[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const totals = sumByCurrency(
    logs.flatMap(({ cost, currency }) => (cost === null ? [] : { amount: cost, currency })),
  );
  return (
    <Text variant="detail" tone="neutral" aria-live="polite" style={styles.summary}>
      {[t('history.serviceCount', { count: logs.length }), ...totals.map(formatMoney)].join(' · ')}
    </Text>
  );
}

export function HistoryFilterBar({
  filter,
  onChange,
  loggedJobs,
  matchingLogs,
  onImport,
}: HistoryFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isJobListOpen, setIsJobListOpen] = useState(false);
  const selectedJob = loggedJobs.find(({ job }) => job.id === filter.jobId)?.job;
  const selectJob = (jobId: string | null) => onChange({ ...filter, jobId });

  return (
    <Column gap="sm">
      <Row gap="xs">
        <View style={styles.search}>
          <SearchInput
            label={t('history.search')}
            value={filter.query}
            onChange={(query) => onChange({ ...filter, query })}
          />
        </View>
        {loggedJobs.length > 0 && (
          <IconButton
            icon="filter-list"
            tone={selectedJob ? 'primary' : 'neutral'}
            label={t('history.filter.title')}
            onPress={() => setIsJobListOpen(true)}
          />
        )}
        <IconButton
          icon="upload-file"
          tone="neutral"
          label={t('history.import')}
          onPress={onImport}
        />
      </Row>
      {isFilterActive(filter) && (
        <Row isWrapping>
          {selectedJob && (
            <Chip label={selectedJob.name} isSelected onPress={() => selectJob(null)} />
          )}
          {matchingLogs.length > 0 && <ResultSummary logs={matchingLogs} />}
        </Row>
      )}
      {isJobListOpen && (
        <OptionSheet
          title={t('history.filter.title')}
          options={[
            { value: null, label: t('history.filter.all') },
            ...loggedJobs.map(({ job, logCount }) => ({
              value: job.id,
              label: job.name,
              description: t('history.serviceCount', { count: logCount }),
            })),
          ]}
          value={filter.jobId}
          onChange={selectJob}
          onClose={() => setIsJobListOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  summary: { paddingHorizontal: spacing.xs },
});
