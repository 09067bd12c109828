import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CardList } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { listPastImports } from '@/domain/import/importChanges';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useBikeHistory } from '@/hooks/export/useBikeHistory';
import { useImportText } from '@/hooks/import/useImportText';

interface PastImportsProps {
  bikeId: string;
  onUndo(importId: string): void;
}

export function PastImports({ bikeId, onUndo }: PastImportsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatRecordCount } = useImportText();
  const history = useBikeHistory(bikeId);
  const pastImports = useMemo(() => listPastImports(history), [history]);
  if (pastImports.length === 0) return null;

  return (
    <Section title={t('importing.pastImports.title')}>
      <CardList>
        {pastImports.map(({ importId, importedAt, removals }) => {
          const date = t('importing.pastImports.dateTime', {
            date: formatDate(new Date(importedAt)),
            time: formatDate(new Date(importedAt), 'time'),
          });
          return (
            <ListRow
              key={importId}
              leading={<IconTile name="history" tone="ok" />}
              title={formatRecordCount(removals.length)}
              subtitle={date}
              control={
                <Button
                  isCompact
                  variant="text"
                  label={t('importing.pastImports.undo')}
                  accessibilityLabel={t('importing.pastImports.undoLabel', { date })}
                  onPress={() => onUndo(importId)}
                />
              }
            />
          );
        })}
      </CardList>
    </Section>
  );
}
