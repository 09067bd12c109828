import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/hooks/data/useSyncStatus';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Skeleton } from './Skeleton';
import { FirstSyncFailure } from './sync/FirstSyncFailure';

/** Replaces a screen whose record is not on this device: not yet synced, or deleted. */
export function MissingRecordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasCompletedFirstSync, hasFailed, isOffline } = useSyncStatus();
  const header = <ScreenHeader title={t('common.appName')} />;

  if (!hasCompletedFirstSync) {
    return (
      <Screen header={header}>
        {hasFailed || isOffline ? <FirstSyncFailure /> : <Skeleton />}
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <EmptyState
        icon="search-off"
        title={t('common.missingRecord.title')}
        message={t('common.missingRecord.message')}
      >
        <Button
          label={t('common.missingRecord.action')}
          onPress={() => navigation.dispatch(StackActions.popTo('Home', { screen: 'Garage' }))}
        />
      </EmptyState>
    </Screen>
  );
}
