import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { MeterDrop } from '@/domain/import/findMeterDrops';
import type { ImportEntry, InvalidRow, SkippedRow, SourceRow } from '@/domain/import/types';
import { useImportText } from '@/hooks/import/useImportText';
import { useMeterDropText } from '@/hooks/import/useMeterDropText';
import { spacing } from '@/theme/tokens';

import { EntryRow } from './EntryRow';
import type { Review } from './types';

export type PreviewItem = ImportEntry | SkippedRow | InvalidRow | MeterDrop;

interface PreviewRowProps {
  item: PreviewItem;
  review: Review;
  onOpen(row: SourceRow): void;
}

export function PreviewRow({ item, review, onOpen }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { describeInvalidRow } = useImportText();
  const describeDrop = useMeterDropText(review.target.bike);
  const { excludedRowNumbers = [] } = review.corrections;
  const setExcludedRows = (rowNumbers: number[]) =>
    review.onCorrect({ excludedRowNumbers: rowNumbers });

  if ('entity' in item) {
    return <EntryRow entry={item} target={review.target} onPress={() => onOpen(item.row)} />;
  }
  if ('reason' in item) {
    const { reason, rowNumber, cells } = item;
    const restoreButton = (
      <Button
        isCompact
        variant="text"
        label={t('importing.preview.restoreRow')}
        accessibilityLabel={t('importing.preview.restoreRowLabel', { rowNumber })}
        onPress={() => setExcludedRows(excludedRowNumbers.filter((other) => other !== rowNumber))}
      />
    );
    // One-character cells are mostly an app's internal flags.
    const details = cells.filter((cell) => cell.length > 1);
    return (
      <ListRow
        title={t(`importing.skipReason.${reason}`)}
        control={reason === 'excluded' ? restoreButton : undefined}
      >
        <Text variant="detail" tone="neutral" numberOfLines={2}>
          {[t('importing.preview.row', { rowNumber }), ...details].join(' · ')}
        </Text>
      </ListRow>
    );
  }
  if ('problems' in item) {
    return (
      <ListRow
        leading={<IconTile name="error-outline" tone="overdue" size={36} />}
        title={t('importing.invalidRows.label')}
        subtitle={describeInvalidRow(item, review.table.headers)}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile name="trending-down" tone="due_soon" size={36} />}
      title={t(`importing.meterDrops.${item.meter}`)}
      subtitle={describeDrop(item)}
    >
      <Row isWrapping style={styles.actions}>
        {[item.earlier, item.later].map(
          ({ rowNumber }) =>
            rowNumber !== null && (
              <Button
                key={rowNumber}
                isCompact
                variant="secondary"
                label={t('importing.meterDrops.excludeRow', { rowNumber })}
                onPress={() => setExcludedRows([...excludedRowNumbers, rowNumber])}
              />
            ),
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.sm } });
