import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/context/ThemeContext';
import { hideSplashScreen } from '@/services/splashScreen';
import type { RootStackParamList } from '@/types/navigation';

interface ThemedNavigationContainerProps {
  createLinking(): LinkingOptions<RootStackParamList>;
  initialLink: Promise<string | null>;
  children: ReactNode;
}

export function ThemedNavigationContainer({
  createLinking,
  initialLink,
  children,
}: ThemedNavigationContainerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [linking] = useState(() => ({ ...createLinking(), getInitialURL: () => initialLink }));
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { primary, background, surface: card, text, border } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card, text, border },
    };
  }, [colors, isDark]);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onReady={hideSplashScreen}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      {children}
    </NavigationContainer>
  );
}
