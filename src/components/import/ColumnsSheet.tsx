import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { Sheet } from '@/components/Sheet';
import {
  assignColumn,
  type EditableField,
  listColumns,
  listEditableFields,
} from '@/domain/import/columns';
import { truncateText } from '@/domain/import/text';
import { useImportText } from '@/hooks/import/useImportText';

import type { Review } from './types';

const MAX_EXAMPLE_LENGTH = 60;

interface ColumnsSheetProps {
  review: Review;
  onClose(): void;
}

export function ColumnsSheet({ review, onClose }: ColumnsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getColumnName } = useImportText();
  const { table, target, plan, corrections, onCorrect } = review;
  const mapping = corrections.mapping ?? plan.settings.mapping;
  const columns = useMemo(() => listColumns(table), [table]);
  const [openField, setOpenField] = useState<EditableField | null>(null);
  const getLabel = (columnIndex: number | undefined) =>
    columnIndex === undefined
      ? t('importing.columns.none')
      : getColumnName(table.headers, columnIndex);
  const options = [
    ...columns.map(({ columnIndex, example }) => ({
      value: columnIndex,
      label: getLabel(columnIndex),
      description: truncateText(example, MAX_EXAMPLE_LENGTH),
    })),
    { value: null, label: getLabel(undefined) },
  ];

  return (
    <Sheet
      title={t('importing.settings.columns')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View>
        {listEditableFields(target.bike, table).map((field) => (
          <ListRow
            key={field}
            title={t(`importing.columns.field.${field}`)}
            value={
              field === 'work' && plan.settings.checklist.size > 0
                ? t('importing.columns.checklist')
                : getLabel(mapping[field])
            }
            onPress={() => setOpenField(field)}
          />
        ))}
      </View>
      {openField && (
        <OptionSheet
          title={t(`importing.columns.field.${openField}`)}
          options={options}
          value={mapping[openField] ?? null}
          onChange={(columnIndex) =>
            onCorrect({ mapping: assignColumn(mapping, openField, columnIndex ?? undefined) })
          }
          onClose={() => setOpenField(null)}
        />
      )}
    </Sheet>
  );
}
