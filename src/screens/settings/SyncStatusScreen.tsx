import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { contentStyles } from '@/components/contentStyles';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { RejectedChangeCard } from '@/components/sync/RejectedChangeCard';
import { SYNC_APPEARANCE } from '@/components/sync/syncAppearance';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useSyncSummary } from '@/hooks/common/useSyncSummary';
import { useToast } from '@/hooks/common/useToast';
import { useRejectedChanges } from '@/hooks/data/useRejectedChanges';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { spacing } from '@/theme/tokens';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { showFailure } = useToast();
  const { isSyncing, lastSyncedAt } = useSyncStatus();
  const { state, text } = useSyncSummary();
  const { rejectedChanges, retryChanges } = useRejectedChanges();
  const { icon, tone } = SYNC_APPEARANCE[state];
  const lastSyncText = lastSyncedAt
    ? t('sync.lastSynced', { time: formatDate(new Date(lastSyncedAt), 'dateTime') })
    : t('sync.neverSynced');

  async function syncAllChanges(): Promise<void> {
    const result = await retryChanges();
    if (!result.isOk) showFailure(result.error);
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('sync.title')} />}
      footer={
        <Button
          icon="sync"
          label={t('sync.syncNow')}
          isLoading={isSyncing}
          onPress={syncAllChanges}
        />
      }
    >
      <FlatList
        data={rejectedChanges}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RejectedChangeCard change={item} />}
        contentContainerStyle={[contentStyles.narrow, styles.content]}
        ListHeaderComponent={
          <Column>
            <Card style={styles.summary}>
              <ListRow
                leading={<IconTile name={icon} tone={tone} />}
                title={text}
                subtitle={lastSyncText}
              />
              <Text variant="detail" tone="neutral">
                {t('sync.explanation')}
              </Text>
            </Card>
            {rejectedChanges.length > 0 && (
              <Section title={t('sync.rejected.title')} footnote={t('sync.rejected.note')} />
            )}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingVertical: spacing.lg },
  summary: { gap: 0, paddingTop: spacing.xs },
});
