import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { SourceRow } from '@/domain/import/types';
import { useImportText } from '@/hooks/import/useImportText';

interface SourceRowSheetProps {
  row: SourceRow;
  headers: readonly string[];
  onClose(): void;
}

/** Shows a row as the file has it, to compare with how it was read. */
export function SourceRowSheet({ row, headers, onClose }: SourceRowSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getColumnName } = useImportText();
  return (
    <Sheet title={t('importing.preview.rowSheet', { rowNumber: row.rowNumber })} onClose={onClose}>
      {row.cells.map(
        (cell, columnIndex) =>
          cell !== '' && (
            <View key={columnIndex}>
              <Text variant="detail" tone="neutral">
                {getColumnName(headers, columnIndex)}
              </Text>
              <Text selectable>{cell}</Text>
            </View>
          ),
      )}
    </Sheet>
  );
}
