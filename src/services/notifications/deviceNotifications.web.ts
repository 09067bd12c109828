import type { DeviceNotifications } from '@/types/notifications';

/** A browser cannot schedule a notification for a closed page, so the web relies on email. */
export const deviceNotifications: DeviceNotifications = {
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  replaceScheduled: async () => undefined,
  clearAll: async () => undefined,
  subscribeToTaps: () => () => undefined,
};
