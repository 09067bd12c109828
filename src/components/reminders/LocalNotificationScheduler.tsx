import type { ReactElement } from 'react';

// NOT_IMPLEMENTED
export function LocalNotificationScheduler(): ReactElement | null {
  return null;
}
