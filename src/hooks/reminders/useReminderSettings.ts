import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOptimisticRecord } from '@/hooks/data/useOptimisticRecord';
import { usePreferences } from '@/hooks/data/usePreferences';
import {
  dismissBanner,
  type PermissionBannerKind,
  type PermissionState,
  permissionState,
  requestPermission,
} from '@/services/notifications/permissionState';
import type { ReminderPrefs } from '@/types/records';

export interface ReminderSettings extends PermissionState {
  preferences: ReminderPrefs;
  updatePreferences(fields: Partial<ReminderPrefs>): Promise<boolean>;
  /** Turning push on asks for permission. It stays on after a denial, ready for a later grant. */
  setPushEnabled(isEnabled: boolean): Promise<void>;
  dismissBanner(kind: PermissionBannerKind): Promise<void>;
}

export function useReminderSettings(): ReminderSettings {
  const { t } = useTranslation();
  const state = useStore(permissionState);
  const [preferences, updatePreferences] = useOptimisticRecord('reminderPrefs', usePreferences());

  async function setPushEnabled(isEnabled: boolean): Promise<void> {
    if (!(await updatePreferences({ push: isEnabled }))) return;
    // A rider who turns push off needs no invitation to turn it on.
    await (isEnabled ? requestPermission(t('reminders.channelName')) : dismissBanner('offer'));
  }

  return { ...state, preferences, updatePreferences, setPushEnabled, dismissBanner };
}
