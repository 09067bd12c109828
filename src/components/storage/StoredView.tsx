import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { CardListItem } from '@/components/Card';
import { contentStyles } from '@/components/contentStyles';
import { Footer } from '@/components/Screen';
import { SectionTitle } from '@/components/Section';
import { Column } from '@/components/Stack';
import { listSessionChecks } from '@/domain/storage/battery';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import type { StorageSessions } from '@/hooks/storage/useStorageSessions';
import { spacing } from '@/theme/tokens';
import type { Bike, StorageSession } from '@/types/records';

import { BatteryCard } from './BatteryCard';
import { BatteryCheckRow } from './BatteryCheckRow';
import { BatteryCheckSheet } from './BatteryCheckSheet';
import { CurrentPeriodCard } from './CurrentPeriodCard';
import { PastPeriods } from './PastPeriods';

interface StoredViewProps {
  bike: Bike;
  session: StorageSession;
  sessions: StorageSessions;
}

export function StoredView({ bike, session, sessions }: StoredViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checks = listSessionChecks(useBikeRecords('batteryChecks', bike.id), sessions.openSessions);
  const [isAdding, setIsAdding] = useState(false);
  const [editedCheckId, setEditedCheckId] = useState<string | null>(null);
  const editedCheck = checks.find(({ id }) => id === editedCheckId) ?? null;

  function closeSheet(): void {
    setIsAdding(false);
    setEditedCheckId(null);
  }

  return (
    <>
      <FlatList
        data={checks}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyles.narrow, styles.content]}
        ListHeaderComponent={
          <Column style={checks.length > 0 && styles.header}>
            <BatteryCard bike={bike} lastCheck={checks[0]} onLog={() => setIsAdding(true)} />
            {checks.length > 0 && <SectionTitle title={t('storage.battery.checkIns')} />}
          </Column>
        }
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === checks.length - 1}>
            <BatteryCheckRow bike={bike} check={item} onPress={() => setEditedCheckId(item.id)} />
          </CardListItem>
        )}
        ListFooterComponent={
          <Column style={styles.footer}>
            <CurrentPeriodCard bike={bike} session={session} />
            <PastPeriods bike={bike} sessions={sessions.pastSessions} />
          </Column>
        }
      />
      <Footer>
        <Button
          icon="two-wheeler"
          label={t('storage.end')}
          onPress={() => navigation.navigate('StorageChecklist', { bikeId: bike.id, kind: 'road' })}
        />
      </Footer>
      {(isAdding || editedCheck) && (
        <BatteryCheckSheet bike={bike} session={session} check={editedCheck} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
  header: { marginBottom: spacing.sm },
  footer: { marginTop: spacing.lg },
});
