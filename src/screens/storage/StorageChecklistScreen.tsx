import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Checklist } from '@/components/storage/Checklist';
import { getBikeName } from '@/domain/bikes';
import type { ChecklistKind } from '@/domain/storage/checklists';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useOptimisticRecord } from '@/hooks/data/useOptimisticRecord';
import { useRecord } from '@/hooks/data/useRecord';
import { useStorageSessions } from '@/hooks/storage/useStorageSessions';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike, StorageSession } from '@/types/records';

interface SessionChecklistProps {
  bike: Bike;
  kind: ChecklistKind;
  storedSession: StorageSession;
  header: ReactElement;
}

function SessionChecklist({
  bike,
  kind,
  storedSession,
  header,
}: SessionChecklistProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { endStorage } = useStorageSessions(bike.id);
  const [session, updateSession] = useOptimisticRecord('storageSessions', storedSession);

  const [returnToRoad] = useSingleRun(async () => {
    if (!(await endStorage(session))) return;
    showSuccess(t('storage.ended', { name: getBikeName(bike) }));
    // Time kept counting in storage, so the rider sees next what has come due.
    navigation.dispatch(StackActions.popTo('BikeDetail', { bikeId: bike.id, tab: 'due' }));
  });

  function returnToStorageTab(): void {
    navigation.dispatch(StackActions.popTo('BikeDetail', { bikeId: bike.id, tab: 'storage' }));
  }

  const footer =
    kind === 'road' && session.endedAt === null ? (
      <Button
        icon="two-wheeler"
        label={t('storage.checklist.road.finish')}
        onPress={returnToRoad}
      />
    ) : (
      <Button label={t('common.done')} onPress={returnToStorageTab} />
    );
  return (
    <Screen header={header} footer={footer}>
      <Checklist
        bike={bike}
        kind={kind}
        state={session.checklistState}
        onChange={(checklistState) => updateSession({ checklistState })}
      />
    </Screen>
  );
}

export function StorageChecklistScreen({
  route,
}: RootScreenProps<'StorageChecklist'>): ReactElement {
  const { t } = useTranslation();
  const { bikeId } = route.params;
  // A URL can hold any text.
  const kind = route.params.kind === 'road' ? 'road' : 'storage';
  const bike = useRecord('bikes', bikeId);
  const { openSession, pastSessions, startStorage } = useStorageSessions(bikeId);
  const [startStorageOnce] = useSingleRun(async () => {
    await startStorage();
  });
  if (!bike) return <MissingRecordScreen />;

  const header = (
    <ScreenHeader title={t(`storage.checklist.${kind}.title`)} subtitle={getBikeName(bike)} />
  );
  // The road checklist stays usable after a reading or another device has ended storage.
  const session = openSession ?? (kind === 'road' ? pastSessions[0] : undefined);
  if (session) {
    return <SessionChecklist bike={bike} kind={kind} storedSession={session} header={header} />;
  }
  return (
    <Screen header={header}>
      <EmptyState
        icon="ac-unit"
        title={t('storage.notStored.title')}
        message={t('storage.notStored.message')}
      >
        <Button label={t('storage.start')} onPress={startStorageOnce} />
      </EmptyState>
    </Screen>
  );
}
