import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { summarizeEntries } from '@/domain/import/summarizeEntries';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useImportText } from '@/hooks/import/useImportText';

import type { Review } from './types';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <Text variant="detail" tone="neutral">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

export function PlanSummary({ review: { plan, table } }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { formatRecordCount } = useImportText();
  const { firstDate, lastDate, totals } = useMemo(() => summarizeEntries(plan.entries), [plan]);
  const [first = '', last = ''] = [firstDate, lastDate].map(
    (date) => date && formatDate(date, 'monthYear'),
  );
  const isEmpty = plan.entries.length === 0;
  const isAllPresent =
    plan.invalidRows.length === 0 && plan.skippedRows.some(({ reason }) => reason === 'duplicate');

  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile name={isEmpty ? 'playlist-add-check' : 'playlist-add'} size={52} />
          <View style={styles.titles}>
            <Heading variant="title">
              {isEmpty
                ? t('importing.preview.nothingToAdd')
                : t('importing.preview.toAdd', { records: formatRecordCount(plan.entries.length) })}
            </Heading>
            <Text variant="detail" tone="neutral">
              {t(`importing.format.${table.format}`)}
            </Text>
          </View>
        </Row>
        {isEmpty && (
          <Text tone="neutral">
            {t(isAllPresent ? 'importing.preview.allPresent' : 'importing.preview.noneUsable')}
          </Text>
        )}
        {first !== '' && <Divider />}
        {first !== '' && (
          <Row isWrapping style={styles.figures}>
            <Figure
              label={t('importing.preview.period')}
              value={first === last ? first : t('importing.preview.range', { first, last })}
            />
            {totals.length > 0 && (
              <Figure
                label={t('importing.preview.total')}
                value={totals.map(formatMoney).join('\n')}
              />
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  figures: { alignItems: 'flex-start', justifyContent: 'space-between' },
});
