import { useAccount } from '@/context/AccountContext';
import type { ReminderPrefs } from '@/types/records';

import { useRecord } from './useRecord';

/** The account's preferences, or the defaults until the first sync delivers them. */
export function usePreferences(): ReminderPrefs {
  const { defaultPreferences } = useAccount().store;
  return useRecord('reminderPrefs', defaultPreferences.id) ?? defaultPreferences;
}
