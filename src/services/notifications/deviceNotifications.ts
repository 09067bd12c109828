import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  DeviceNotifications,
  LocalNotification,
  NotificationPermission,
} from '@/types/notifications';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that arrives in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Ignores `status`, which Android 13 reports as denied before the first request. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function cancelAllExcept(notifications: readonly LocalNotification[]): Promise<void> {
  const retainedIds = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!retainedIds.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

function scheduleNotification(notification: LocalNotification): Promise<string> {
  const { id, bikeId, tab, title, body, deliveryTime } = notification;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { bikeId, tab } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: deliveryTime,
      channelId: CHANNEL_ID,
    },
  });
}

export const deviceNotifications: DeviceNotifications = {
  async getPermission() {
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission(channelName) {
    // Android 13 shows no permission dialog until a channel exists.
    await createChannel(channelName);
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async replaceScheduled(notifications, channelName) {
    await createChannel(channelName);
    await cancelAllExcept(notifications);
    await Promise.all(notifications.map(scheduleNotification));
  },

  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      // The module retains the last response, which the next subscriber would report again.
      Notifications.clearLastNotificationResponse();
      const { bikeId, tab } = response.notification.request.content.data ?? {};
      if (typeof bikeId === 'string') listener({ bikeId, tab: tab === 'storage' ? tab : 'due' });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },
};
