import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { planNotifications } from '@/domain/reminders/notificationPlan';
import { useBikeStatuses } from '@/hooks/bikes/useBikeStatuses';
import { usePreferences } from '@/hooks/data/usePreferences';
import { useUser } from '@/hooks/data/useUser';
import { toLocalNotification } from '@/i18n/notificationText';
import { scheduleLocalReminders } from '@/services/notifications/localReminders';
import type { NotificationPermission } from '@/types/notifications';

import { usePushToken } from './usePushToken';

/** Keeps the device's pending notifications in step with the records, unless the server pushes. */
export function useLocalReminders(permission: NotificationPermission): void {
  const { t } = useTranslation();
  const services = useServices();
  const statuses = useBikeStatuses();
  const preferences = usePreferences();
  const { isPushDeliveryEnabled } = useUser();
  const pushToken = usePushToken(permission);
  const isPushedByServer = isPushDeliveryEnabled && pushToken !== null;
  const isEnabled = preferences.push && permission === 'granted' && !isPushedByServer;

  useEffect(() => {
    scheduleLocalReminders((deliveryLog) => {
      const now = services.getCurrentTime();
      const plan = planNotifications({
        statuses,
        frequencies: preferences,
        deliveryLog,
        isEnabled,
        now,
      });
      const notifications = plan.notifications.map((planned) => toLocalNotification(t, planned));
      return { ...plan, notifications };
    }, t('reminders.channelName')).catch(() => {
      // The next change of a record or of the date schedules them again.
    });
  }, [statuses, preferences, isEnabled, services, t]);
}
