import { useTranslation } from 'react-i18next';

import { toColumnLetters } from '@/domain/import/headers';
import { truncateText } from '@/domain/import/text';
import type { InvalidRow } from '@/domain/import/types';
import { useFormatters } from '@/hooks/common/useFormatters';

const MAX_QUOTED_LENGTH = 40;

export interface ImportText {
  /** The values of a plural text: `count` selects the form and `amount` is shown. */
  getCountValues(count: number): { count: number; amount: string };
  formatRecordCount(count: number): string;
  getColumnName(headers: readonly string[], columnIndex: number): string;
  /** One sentence per problem, naming the row, the column and the value. */
  describeInvalidRow(row: InvalidRow, headers: readonly string[]): string;
}

export function useImportText(): ImportText {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  const getCountValues = (count: number) => ({ count, amount: formatNumber(count) });
  const getColumnName = (headers: readonly string[], columnIndex: number) =>
    truncateText(headers[columnIndex] ?? '', MAX_QUOTED_LENGTH) ||
    t('importing.columns.unnamed', { letters: toColumnLetters(columnIndex) });

  return {
    getCountValues,
    getColumnName,
    formatRecordCount: (count) => t('importing.recordCount', getCountValues(count)),
    describeInvalidRow: ({ rowNumber, problems }, headers) =>
      problems
        .map(({ code, columnIndex, value, limit = 0 }) =>
          t('importing.invalidRows.problem', {
            rowNumber,
            column:
              columnIndex === null
                ? t('importing.columns.none')
                : getColumnName(headers, columnIndex),
            reason: t(`importing.cellProblem.${code}`, {
              value: truncateText(value.replace(/\n/g, ' '), MAX_QUOTED_LENGTH),
              limit: formatNumber(limit),
            }),
          }),
        )
        .join('\n'),
  };
}
