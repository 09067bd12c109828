/** `requestable` means that the system will show its permission dialog. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied' | 'unsupported';

/** What a tap on a notification opens. */
export interface NotificationTarget {
  bikeId: string;
  tab: 'due' | 'storage';
}

export interface LocalNotification extends NotificationTarget {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  deliveryTime: Date;
}

export interface DeviceNotifications {
  getPermission(): Promise<NotificationPermission>;
  /** `channelName` labels the notifications in Android's settings. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Makes `notifications` the only pending ones. */
  replaceScheduled(notifications: readonly LocalNotification[], channelName: string): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  clearAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns an unsubscriber. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
