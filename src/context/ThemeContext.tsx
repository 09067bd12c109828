import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { loadThemePreference, saveThemePreference } from '@/services/themePreference';
import { type Colors, darkColors, lightColors, type ThemePreference } from '@/theme/colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
  preference: ThemePreference;
  /** Applies the preference at once. It rejects if the device cannot store it. */
  setPreference(preference: ThemePreference): Promise<void>;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<ThemePreference | null>(null);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const colors = isDark ? darkColors : lightColors;

  useEffect(() => {
    loadThemePreference().then(setPreference, () => setPreference('system'));
  }, []);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  // System alerts, pickers and keyboards follow the app's appearance.
  useEffect(() => {
    if (preference === null || Platform.OS === 'web') return;
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  const theme = useMemo(
    (): Theme | null =>
      preference && {
        colors,
        isDark,
        preference,
        setPreference(nextPreference) {
          setPreference(nextPreference);
          return saveThemePreference(nextPreference);
        },
      },
    [colors, isDark, preference],
  );

  return theme && <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider.');
  return theme;
}
