import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useImportText } from '@/hooks/import/useImportText';
import type { ImportOutcome } from '@/hooks/import/useImportWriter';

interface ResultStepProps {
  outcome: ImportOutcome;
  onViewHistory(): void;
  onResume(): void;
  onUndo(): void;
}

export function ResultStep({
  outcome,
  onViewHistory,
  onResume,
  onUndo,
}: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatRecordCount, getCountValues } = useImportText();
  const { savedCount, plannedCount, invalidRowCount } = outcome;
  const isComplete = savedCount === plannedCount;

  return (
    <Screen
      header={<ScreenHeader title={t('importing.title')} exitIcon="close" />}
      footer={
        <>
          <Button
            label={t(isComplete ? 'importing.result.viewHistory' : 'importing.result.resume')}
            onPress={isComplete ? onViewHistory : onResume}
          />
          <Button variant="text" icon="undo" label={t('importing.undo.confirm')} onPress={onUndo} />
        </>
      }
    >
      {isComplete ? (
        <EmptyState
          icon="check"
          tone="ok"
          title={t('importing.result.title', { records: formatRecordCount(savedCount) })}
          message={t('importing.result.message')}
        >
          {invalidRowCount > 0 && (
            <Banner
              icon="error-outline"
              tone="due_soon"
              title={t('importing.result.invalidRows', getCountValues(invalidRowCount))}
            />
          )}
        </EmptyState>
      ) : (
        <EmptyState
          icon="error-outline"
          tone="overdue"
          title={t('importing.result.partialTitle')}
          message={t('importing.result.partialMessage', {
            done: formatNumber(savedCount),
            total: formatNumber(plannedCount),
          })}
        />
      )}
    </Screen>
  );
}
