import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ArchivedBikes } from '@/components/garage/ArchivedBikes';
import { BikeGrid } from '@/components/garage/BikeGrid';
import { OdometerCheckInBanner } from '@/components/garage/OdometerCheckInBanner';
import { GradientHeader } from '@/components/GradientHeader';
import { IconButton } from '@/components/IconButton';
import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import { Screen, ScrollContent } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { FirstSyncFailure } from '@/components/sync/FirstSyncFailure';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { useTheme } from '@/context/ThemeContext';
import { type BikeStatus, findOdometerCheckIn } from '@/domain/bikeStatus';
import { countStatuses } from '@/domain/due';
import { useBikeStatuses } from '@/hooks/bikes/useBikeStatuses';
import { usePullToRefresh } from '@/hooks/bikes/usePullToRefresh';
import { useRecords } from '@/hooks/data/useRecords';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';

function getSummary(t: TFunction, statuses: readonly BikeStatus[], bikeCount: number): string {
  if (bikeCount === 0) return t('garage.summary.empty');
  if (statuses.length === 0) return t('garage.summary.onlyArchived');
  const counts = countStatuses(statuses.flatMap((status) => status.activeJobs));
  if (counts.overdue === 0 && counts.due_soon === 0) {
    const isAllStored = statuses.every((status) => status.openSession !== null);
    return t(isAllStored ? 'garage.summary.stored' : 'garage.summary.ok');
  }
  if (counts.overdue === 0) return t('garage.summary.dueSoon', { count: counts.due_soon });
  const overdue = t('garage.summary.overdue', { count: counts.overdue });
  if (counts.due_soon === 0) return overdue;
  return t('garage.summary.overdueAndSoon', { overdue, count: counts.due_soon });
}

/** A part of the account's records would give wrong statuses, so none shows before the rest. */
function FirstSyncScreen({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const { t } = useTranslation();
  const subtitle = hasFailed ? undefined : t('garage.summary.loading');
  return (
    <Screen width="wide" header={<GradientHeader title={t('garage.title')} subtitle={subtitle} />}>
      {hasFailed ? <FirstSyncFailure /> : <Skeleton />}
    </Screen>
  );
}

// Memoized, so that the start and the end of each sync do not render it.
const BikeListScreen = memo(function BikeListScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const bikes = useRecords('bikes');
  const statuses = useBikeStatuses();
  const { isRefreshing, refresh } = usePullToRefresh();
  const checkInStatus = findOdometerCheckIn(statuses);
  const hasActiveBikes = statuses.length > 0;
  const addBike = (): void => navigation.navigate('AddBike');

  const header = (
    <GradientHeader
      title={t('garage.title')}
      subtitle={getSummary(t, statuses, bikes.length)}
      actions={
        hasActiveBikes && (
          <IconButton
            variant="headerFilled"
            icon="add"
            label={t('garage.addBike')}
            onPress={addBike}
          />
        )
      }
    >
      <SyncIndicator />
    </GradientHeader>
  );
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );

  const archivedBikes = <ArchivedBikes bikes={bikes.filter((bike) => bike.archived)} />;

  return (
    <Screen header={header} isScrollable={false}>
      {hasActiveBikes ? (
        <BikeGrid
          statuses={statuses}
          header={checkInStatus ? <OdometerCheckInBanner status={checkInStatus} /> : null}
          footer={
            <Column>
              <NotificationPermissionBanner />
              {archivedBikes}
            </Column>
          }
          refreshControl={refreshControl}
        />
      ) : (
        <ScrollContent width="wide" refreshControl={refreshControl}>
          <EmptyState
            icon="two-wheeler"
            title={t('garage.empty.title')}
            message={t('garage.empty.message')}
          >
            <Button
              icon="add"
              label={t(bikes.length === 0 ? 'garage.empty.action' : 'garage.addBike')}
              onPress={addBike}
            />
          </EmptyState>
          {archivedBikes}
        </ScrollContent>
      )}
    </Screen>
  );
});

export function GarageScreen(): ReactElement {
  const { hasCompletedFirstSync, hasFailed, isOffline } = useSyncStatus();
  if (!hasCompletedFirstSync) return <FirstSyncScreen hasFailed={hasFailed || isOffline} />;
  return <BikeListScreen />;
}
