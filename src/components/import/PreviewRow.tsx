import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { MeterDrop } from '@/domain/import/findMeterDrops';
import type { ImportEntry, InvalidRow, SkippedRow, SourceRow } from '@/domain/import/types';
import { useImportText } from '@/hooks/import/useImportText';
import { useMeterDropText } from '@/hooks/import/useMeterDropText';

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

  if ('entity' in item) {
    return <EntryRow entry={item} target={review.target} onPress={() => onOpen(item.row)} />;
  }
  if ('reason' in item) {
    return (
      <ListRow
        title={t(`importing.skipReason.${item.reason}`)}
        value={t('importing.preview.row', { rowNumber: item.rowNumber })}
      >
        <Text variant="detail" tone="neutral" numberOfLines={2}>
          {item.cells.filter(Boolean).join(' · ')}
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
      title={t('importing.meterDrops.label')}
      subtitle={describeDrop(item)}
    />
  );
}
