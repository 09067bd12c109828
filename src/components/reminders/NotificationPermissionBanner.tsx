import type { ReactElement } from 'react';

// NOT_IMPLEMENTED
export function NotificationPermissionBanner(): ReactElement | null {
  return null;
}
