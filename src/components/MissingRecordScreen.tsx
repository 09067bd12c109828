import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/hooks/data/useSyncStatus';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { FirstSyncPlaceholder } from './sync/FirstSyncPlaceholder';

/** A screen that deletes its own record closes within this time, and must not show the message. */
const MESSAGE_DELAY_MS = 400;

/** Replaces a screen whose record is not on this device: not yet synced, or deleted. */
export function MissingRecordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasCompletedFirstSync } = useSyncStatus();
  const header = <ScreenHeader title={t('common.appName')} />;
  const [isMessageDue, setIsMessageDue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsMessageDue(true), MESSAGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!hasCompletedFirstSync) {
    return (
      <Screen header={header}>
        <FirstSyncPlaceholder />
      </Screen>
    );
  }
  if (!isMessageDue) return <Screen header={null}>{null}</Screen>;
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
