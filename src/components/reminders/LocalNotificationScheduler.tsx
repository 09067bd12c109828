import type { ReactElement } from 'react';

import { useLocalReminders } from '@/hooks/reminders/useLocalReminders';
import { useNotificationTaps } from '@/hooks/reminders/useNotificationTaps';
import { useWatchedPermission } from '@/hooks/reminders/useWatchedPermission';
import type { NotificationPermission } from '@/types/notifications';

function PhoneScheduler({ permission }: { permission: NotificationPermission }): null {
  useLocalReminders(permission);
  useNotificationTaps();
  return null;
}

/** Renders nothing. While a rider is signed in on a phone, it schedules and opens notifications. */
export function LocalNotificationScheduler(): ReactElement | null {
  const permission = useWatchedPermission();
  if (permission === null || permission === 'unsupported') return null;
  return <PhoneScheduler permission={permission} />;
}
