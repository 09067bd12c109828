import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getBikeName } from '@/domain/bikes';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { RejectedChange } from '@/hooks/data/useRejectedChanges';
import { useRejectedChangeActions } from '@/hooks/settings/useRejectedChangeActions';
import { getFailureText } from '@/i18n/failures';
import type { Formatters } from '@/i18n/formatters';

function getTitle(
  t: TFunction,
  { formatDate }: Formatters,
  { entity, record }: RejectedChange,
): string {
  if (!entity) return t('sync.rejected.unreadableTitle');
  const entityName = t(`sync.entities.${entity}`);
  if (!record) return t('sync.rejected.deletion', { entity: entityName });
  const details = [
    'model' in record && getBikeName(record),
    'name' in record && record.name,
    'title' in record && record.title,
    'date' in record && formatDate(record.date),
  ];
  return [entityName, ...details].filter(Boolean).join(' · ');
}

function getReason(t: TFunction, { code, field }: RejectedChange['error']): string {
  if (code === 'unreadable') return t('sync.rejected.unreadable');
  const failureText = getFailureText(t, code);
  if (code !== 'invalid_field' || !field) return failureText;
  const fieldWords = field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return `${failureText} ${t('sync.rejected.invalidField', { field: fieldWords })}`;
}

export function RejectedChangeCard({ change }: { change: RejectedChange }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { openEditor, confirmDiscard } = useRejectedChangeActions(change);
  return (
    <Card>
      <Column gap="xs">
        <Text variant="bodyStrong">{getTitle(t, formatters, change)}</Text>
        <Text variant="detail" tone="overdue">
          {getReason(t, change.error)}
        </Text>
      </Column>
      <Row isWrapping>
        {openEditor && (
          <Button isCompact icon="edit" label={t('sync.rejected.fix')} onPress={openEditor} />
        )}
        <Button
          isCompact
          variant="dangerText"
          label={t('sync.rejected.discard')}
          onPress={confirmDiscard}
        />
      </Row>
    </Card>
  );
}
