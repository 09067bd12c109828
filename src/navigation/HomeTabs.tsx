import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { LocalNotificationScheduler } from '@/components/reminders/LocalNotificationScheduler';
import { ScheduleCatalogLoader } from '@/components/schedule/ScheduleCatalogLoader';
import { useTheme } from '@/context/ThemeContext';
import { useIsWideWindow } from '@/hooks/common/useIsWideWindow';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { GarageScreen } from '@/screens/garage/GarageScreen';
import { typography } from '@/theme/tokens';
import type { HomeTabParamList } from '@/types/navigation';

import { createDeferredScreen, loadDeferredScreens } from './createDeferredScreen';
import { renderScreenLayout } from './ScreenLayout';

const TAB_BAR_HEIGHT = 58;
const SIDEBAR_WIDTH = 220;

const Tabs = createBottomTabNavigator<HomeTabParamList>();
const ShopsScreen = createDeferredScreen('ShopsScreen');
const SettingsScreen = createDeferredScreen('SettingsScreen');

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
  };
}

/** Starts the download once the Garage has its data, so that the two do not share the bandwidth. */
function DeferredScreensPreloader(): null {
  const { hasCompletedFirstSync } = useSyncStatus();
  useEffect(() => {
    if (hasCompletedFirstSync) loadDeferredScreens();
  }, [hasCompletedFirstSync]);
  return null;
}

/** The bottom of the stack. It stays mounted, so it also hosts the background components. */
export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const layoutOptions: BottomTabNavigationOptions = useIsWideWindow()
    ? {
        tabBarPosition: 'left',
        tabBarStyle: { minWidth: SIDEBAR_WIDTH },
        tabBarLabelStyle: [styles.label, typography.bodyStrong],
        tabBarActiveBackgroundColor: colors.tones.primary.tint,
      }
    : {
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarLabelStyle: [styles.label, typography.captionStrong],
      };
  return (
    <>
      <Tabs.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          ...layoutOptions,
          headerShown: false,
          tabBarAllowFontScaling: false,
          tabBarActiveTintColor: colors.tones.primary.text,
          tabBarInactiveTintColor: colors.textSecondary,
        }}
      >
        <Tabs.Screen
          name="Garage"
          component={GarageScreen}
          options={createTabOptions(t('common.tabs.garage'), 'two-wheeler')}
        />
        <Tabs.Screen
          name="Shops"
          component={ShopsScreen}
          options={createTabOptions(t('common.tabs.shops'), 'storefront')}
        />
        <Tabs.Screen
          name="Settings"
          component={SettingsScreen}
          options={createTabOptions(t('common.tabs.settings'), 'settings')}
        />
      </Tabs.Navigator>
      <DeferredScreensPreloader />
      <ScheduleCatalogLoader />
      <LocalNotificationScheduler />
    </>
  );
}

// On the web, the navigator's own font stack differs from that of all other text.
const styles = StyleSheet.create({ label: { fontFamily: 'System' } });
