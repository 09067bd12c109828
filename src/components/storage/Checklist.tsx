import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardList } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import {
  type ChecklistKind,
  getChecklistItems,
  getChecklistProgress,
} from '@/domain/storage/checklists';
import type { Bike, StorageSession } from '@/types/records';

const ICONS = { storage: 'ac-unit', road: 'two-wheeler' } as const;

interface ChecklistProps {
  bike: Bike;
  kind: ChecklistKind;
  state: StorageSession['checklistState'];
  onChange(state: StorageSession['checklistState']): void;
}

export function Checklist({ bike, kind, state, onChange }: ChecklistProps): ReactElement {
  const { t } = useTranslation();
  const items = getChecklistItems(kind, bike);
  const progress = getChecklistProgress(items, state);
  const isComplete = progress.checkedCount === progress.itemCount;
  const tone = isComplete ? 'ok' : 'primary';
  return (
    <>
      <Card>
        <Column gap="md">
          <Row gap="md">
            <IconTile name={isComplete ? 'check' : ICONS[kind]} tone={tone} />
            <View style={styles.texts}>
              <Text variant="bodyStrong" aria-live="polite">
                {isComplete
                  ? t(`storage.checklist.${kind}.complete`)
                  : t('storage.checklist.progress', { ...progress })}
              </Text>
              <Text variant="detail" tone="neutral">
                {t('storage.checklist.advice')}
              </Text>
            </View>
          </Row>
          <ProgressBar fraction={progress.checkedCount / progress.itemCount} tone={tone} />
        </Column>
      </Card>
      <CardList>
        {items.map((key) => (
          <CheckRow
            key={key}
            title={t(`storage.items.${key}.title`)}
            subtitle={t(`storage.items.${key}.detail`)}
            isChecked={state[key] === true}
            onChange={(isChecked) => onChange({ ...state, [key]: isChecked })}
          />
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
