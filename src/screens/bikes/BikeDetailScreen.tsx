import { type ComponentType, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArchivedBanner } from '@/components/bikes/ArchivedBanner';
import { BikeHeader } from '@/components/bikes/BikeHeader';
import { BikeSidebar } from '@/components/bikes/BikeSidebar';
import { contentStyles } from '@/components/contentStyles';
import { HistoryTab } from '@/components/history/HistoryTab';
import { DueTab } from '@/components/jobs/DueTab';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Pager } from '@/components/Pager';
import { RepairsTab } from '@/components/repairs/RepairsTab';
import { Screen } from '@/components/Screen';
import { StorageTab } from '@/components/storage/StorageTab';
import { TabStrip } from '@/components/TabStrip';
import { DeferredUpdates } from '@/context/DeferredUpdatesContext';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useIsWideWindow } from '@/hooks/common/useIsWideWindow';
import { useRecord } from '@/hooks/data/useRecord';
import { layout, spacing } from '@/theme/tokens';
import type { BikeTab, RootScreenProps } from '@/types/navigation';
import type { Bike } from '@/types/records';

// Memoized, so that changing the tab does not render the other tabs again.
const TABS: readonly { name: BikeTab; Content: ComponentType<{ bike: Bike }> }[] = [
  { name: 'due', Content: memo(DueTab) },
  { name: 'history', Content: memo(HistoryTab) },
  { name: 'repairs', Content: memo(RepairsTab) },
  { name: 'storage', Content: memo(StorageTab) },
];

interface BikeDetailProps {
  bike: Bike;
  tab: BikeTab | undefined;
  onTabChange(tab: BikeTab | undefined): void;
}

function BikeDetail({ bike, tab, onTabChange }: BikeDetailProps): ReactElement {
  const { t } = useTranslation();
  const status = useBikeStatus(bike);
  const isWide = useIsWideWindow();
  // A URL may name no tab or an unknown one.
  const tabIndex = TABS.findIndex(({ name }) => name === tab);
  const selectedIndex = Math.max(0, tabIndex);

  function selectTab(index: number): void {
    if (index !== selectedIndex) onTabChange(TABS[index]?.name);
  }

  function renderTab(index: number): ReactElement | undefined {
    const Content = TABS[index]?.Content;
    return (
      Content && (
        <DeferredUpdates isHidden={index !== selectedIndex}>
          <Content bike={bike} />
        </DeferredUpdates>
      )
    );
  }

  return (
    <Screen header={<BikeHeader status={status} />} isScrollable={false}>
      <View style={styles.columns}>
        <View style={[styles.tabs, isWide && styles.wideTabs]}>
          <View style={contentStyles.narrow}>
            {bike.archived && (
              <View style={styles.banner}>
                <ArchivedBanner bike={bike} />
              </View>
            )}
            <TabStrip
              labels={TABS.map(({ name }) => t(`garage.bike.tabs.${name}`))}
              selectedIndex={selectedIndex}
              onSelect={selectTab}
            />
          </View>
          <Pager
            pageCount={TABS.length}
            selectedIndex={selectedIndex}
            onSelect={selectTab}
            renderPage={renderTab}
          />
        </View>
        {isWide && <BikeSidebar status={status} />}
      </View>
    </Screen>
  );
}

export function BikeDetailScreen({
  route,
  navigation,
}: RootScreenProps<'BikeDetail'>): ReactElement {
  const bike = useRecord('bikes', route.params.bikeId);
  if (!bike) return <MissingRecordScreen />;
  return (
    <BikeDetail
      key={bike.id}
      bike={bike}
      tab={route.params.tab}
      onTabChange={(tab) => navigation.setParams({ tab })}
    />
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.wideContentWidth,
  },
  tabs: { flex: 1 },
  wideTabs: { maxWidth: layout.narrowContentWidth, flexGrow: 2 },
  banner: { paddingTop: spacing.md },
});
