import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { Column } from '@/components/Stack';
import { TabStrip } from '@/components/TabStrip';
import { Text } from '@/components/Text';
import type { SourceRow } from '@/domain/import/types';
import { useFormatters } from '@/hooks/common/useFormatters';

import { ColumnsSheet } from './ColumnsSheet';
import { PlanSummary } from './PlanSummary';
import { PlanWarnings } from './PlanWarnings';
import { type PreviewItem, PreviewRow } from './PreviewRow';
import { QuestionCard } from './QuestionCard';
import { RowList } from './RowList';
import { SettingsSection } from './SettingsSection';
import { SourceRowSheet } from './SourceRowSheet';
import type { Review } from './types';

const TABS = ['entries', 'skipped', 'issues'] as const;

type Tab = (typeof TABS)[number];

export function PreviewList({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const listRef = useRef<FlatList<PreviewItem>>(null);
  const tabOffsetRef = useRef(0);
  const [chosenTab, setChosenTab] = useState<Tab | null>(null);
  const [openRow, setOpenRow] = useState<SourceRow | null>(null);
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const { plan } = review;
  const itemsByTab = useMemo<Record<Tab, PreviewItem[]>>(
    () => ({
      entries: plan.entries,
      skipped: plan.skippedRows,
      issues: [...plan.invalidRows, ...plan.meterDrops],
    }),
    [plan],
  );
  const tab = chosenTab ?? TABS.find((name) => itemsByTab[name].length > 0) ?? 'entries';
  const { question } = plan.settings;
  const editColumns = () => setIsEditingColumns(true);

  function showIssues(): void {
    setChosenTab('issues');
    listRef.current?.scrollToOffset({ offset: tabOffsetRef.current });
  }

  const header = question ? (
    <QuestionCard review={review} question={question} onEditColumns={editColumns} />
  ) : (
    <Column>
      <PlanSummary review={review} />
      <PlanWarnings review={review} onReview={showIssues} />
      <SettingsSection review={review} onEditColumns={editColumns} />
      <Column onLayout={({ nativeEvent }) => (tabOffsetRef.current = nativeEvent.layout.y)}>
        <TabStrip
          labels={TABS.map((name) =>
            t(`importing.preview.tabs.${name}`, { amount: formatNumber(itemsByTab[name].length) }),
          )}
          selectedIndex={TABS.indexOf(tab)}
          onSelect={(index) => setChosenTab(TABS[index] ?? null)}
        />
        {tab === 'issues' && plan.invalidRows.length > 0 && (
          <Text variant="detail" tone="neutral">
            {t('importing.invalidRows.hint')}
          </Text>
        )}
      </Column>
    </Column>
  );

  return (
    <>
      <RowList
        ref={listRef}
        items={itemsByTab[tab]}
        renderRow={(item) => <PreviewRow item={item} review={review} onOpen={setOpenRow} />}
        header={header}
        emptyState={
          question ? undefined : (
            <Text tone="neutral" isCentered>
              {t(`importing.preview.empty.${tab}`)}
            </Text>
          )
        }
      />
      {openRow && (
        <SourceRowSheet
          row={openRow}
          headers={review.table.headers}
          onClose={() => setOpenRow(null)}
        />
      )}
      {isEditingColumns && (
        <ColumnsSheet review={review} onClose={() => setIsEditingColumns(false)} />
      )}
    </>
  );
}
