import type { DeliveryLog } from '@/domain/reminders/notificationPlan';
import type { LocalNotification } from '@/types/notifications';

import { createSerialQueue } from '../serialQueue';
import { deviceStorage } from '../storage/deviceStorage';
import { parseJson } from '../storage/parseJson';
import { deviceNotifications } from './deviceNotifications';

const STORAGE_KEY = 'tappet/v1/notifications/deliveryLog';

type CreatePlan = (previousLog: DeliveryLog) => {
  notifications: LocalNotification[];
  deliveryLog: DeliveryLog;
};

const runSerially = createSerialQueue();
let latestRequestNumber = 0;

/** Replaces the pending notifications. A request is skipped if a newer one arrives before its turn. */
export function scheduleLocalReminders(createPlan: CreatePlan, channelName: string): Promise<void> {
  const requestNumber = ++latestRequestNumber;
  return runSerially(async () => {
    const storedLog = await deviceStorage.getItem(STORAGE_KEY);
    if (requestNumber !== latestRequestNumber) return;
    const previousLog = parseJson<DeliveryLog>(storedLog, (log) => typeof log === 'object') ?? {};
    const { notifications, deliveryLog } = createPlan(previousLog);
    await deviceNotifications.replaceScheduled(notifications, channelName);
    await deviceStorage.setItem(STORAGE_KEY, JSON.stringify(deliveryLog));
  });
}

/** Removes every notification, shown or pending, and the record of them. */
export function clearLocalReminders(): Promise<void> {
  return runSerially(async () => {
    await deviceNotifications.clearAll();
    await deviceStorage.removeItem(STORAGE_KEY);
  });
}
