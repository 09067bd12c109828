import { Platform } from 'react-native';

function createState() {
  return {
    permission: 'undetermined',
    /** The rider's answer to the permission dialog. */
    dialogAnswer: 'granted',
    /** Null makes getDevicePushTokenAsync throw, as it does in Expo Go on Android. */
    pushToken: 'device-token' as string | null,
    channelIds: new Set(),
    scheduled: new Map(),
    lastResponse: null as object | null,
    responseListeners: new Set<(response: object) => void>(),
  };
}

/** The state of the simulated notification center. Tests read and set it. */
export const notificationCenter = createState();

export function resetNotificationCenter() {
  Object.assign(notificationCenter, createState());
}

/** Returns the pending notifications, soonest first. */
export function getScheduledNotifications() {
  return [...notificationCenter.scheduled.values()]
    .map(({ content, trigger }) => ({ ...content, date: trigger.date }))
    .sort((first, second) => first.date - second.date);
}

/** Before the app renders, this simulates a cold start from a notification. */
export function tapNotification(data: object) {
  const response = { notification: { request: { content: { data } } } };
  notificationCenter.lastResponse = response;
  notificationCenter.responseListeners.forEach((listener) => listener(response));
}

async function getPermissionsAsync() {
  const { permission } = notificationCenter;
  return {
    status: permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied',
  };
}

/** The replacement for the expo-notifications module. */
export const expoNotificationsMock = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  getPermissionsAsync,
  async requestPermissionsAsync() {
    const canShowDialog = Platform.OS !== 'android' || notificationCenter.channelIds.size > 0;
    if (canShowDialog && notificationCenter.permission === 'undetermined') {
      notificationCenter.permission = notificationCenter.dialogAnswer;
    }
    return getPermissionsAsync();
  },
  async setNotificationChannelAsync(channelId: string) {
    notificationCenter.channelIds.add(channelId);
  },
  async getDevicePushTokenAsync() {
    if (notificationCenter.pushToken === null) throw new Error('Push is unavailable.');
    return { type: Platform.OS, data: notificationCenter.pushToken };
  },
  async scheduleNotificationAsync(request: { identifier: string }) {
    notificationCenter.scheduled.set(request.identifier, request);
    return request.identifier;
  },
  async getAllScheduledNotificationsAsync() {
    return [...notificationCenter.scheduled.values()];
  },
  async cancelScheduledNotificationAsync(identifier: string) {
    notificationCenter.scheduled.delete(identifier);
  },
  async cancelAllScheduledNotificationsAsync() {
    notificationCenter.scheduled.clear();
  },
  async dismissAllNotificationsAsync() {},
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse() {
    notificationCenter.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    notificationCenter.responseListeners.add(listener);
    return { remove: () => notificationCenter.responseListeners.delete(listener) };
  },
};
