import { THEME_PREFERENCES, type ThemePreference } from '@/theme/colors';

import { deviceStorage } from './storage/deviceStorage';

const STORAGE_KEY = 'tappet/v1/theme';

export async function loadThemePreference(): Promise<ThemePreference> {
  const storedValue = await deviceStorage.getItem(STORAGE_KEY);
  return THEME_PREFERENCES.find((preference) => preference === storedValue) ?? 'system';
}

export function saveThemePreference(preference: ThemePreference): Promise<void> {
  return deviceStorage.setItem(STORAGE_KEY, preference);
}
