import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { ScrollContent } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { isFilterActive, NO_FILTER } from '@/domain/history/search';
import { useHistory } from '@/hooks/history/useHistory';
import type { Bike } from '@/types/records';

import { CostCard } from './CostCard';
import { HistoryFilterBar } from './HistoryFilterBar';
import { LogRow } from './LogRow';
import { YearList } from './YearList';

export function HistoryTab({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [filter, setFilter] = useState(NO_FILTER);
  const { hasLogs, matchingLogs, loggedJobs, costSummaries } = useHistory(bike, filter);
  const openLogService = () => navigation.navigate('LogService', { bikeId: bike.id });
  const openImport = () => navigation.navigate('ImportHistory', { bikeId: bike.id });
  const costCard = <CostCard summaries={costSummaries} displayUnit={bike.displayUnit} />;

  if (!hasLogs) {
    return (
      <ScrollContent bottomInset={bottom}>
        {costCard}
        <EmptyState
          isCompact
          icon="history"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        >
          <Button icon="add" label={t('history.logService')} onPress={openLogService} />
          <Button
            variant="secondary"
            icon="upload-file"
            label={t('history.import')}
            onPress={openImport}
          />
        </EmptyState>
      </ScrollContent>
    );
  }

  const header = (
    <Column gap="md">
      {/* The results of a search need the space above the keyboard. */}
      {!isFilterActive(filter) && costCard}
      <HistoryFilterBar
        filter={filter}
        onChange={setFilter}
        loggedJobs={loggedJobs}
        matchingLogs={matchingLogs}
        onImport={openImport}
      />
    </Column>
  );
  const noResults = (
    <EmptyState
      isCompact
      icon="search-off"
      tone="neutral"
      title={t('history.noResults.title')}
      message={t('history.noResults.message')}
    >
      <Button
        variant="secondary"
        label={t('history.noResults.action')}
        onPress={() => setFilter(NO_FILTER)}
      />
    </EmptyState>
  );

  return (
    <>
      <YearList
        records={matchingLogs}
        renderRow={(log) => <LogRow log={log} bike={bike} />}
        header={header}
        emptyState={noResults}
      />
      <FloatingButton label={t('history.logService')} onPress={openLogService} />
    </>
  );
}
