import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/FocusedStatusBar';
import { FormScrollView } from '@/components/FormScrollView';
import { Heading } from '@/components/Heading';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/context/ThemeContext';
import { useIsWideWindow } from '@/hooks/common/useIsWideWindow';
import { headerColors, lightColors } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

/** The brand on a gradient, with the form in a panel under it, or beside it in a wide window. */
export function SignInLayout({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  return (
    <LinearGradient
      colors={colors.signInGradient}
      locations={[0, 0.3, 0.8]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={styles.fill}
    >
      <FocusedStatusBar style="light" />
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.fill}
      >
        <FormScrollView
          bounces={false}
          contentContainerStyle={[
            styles.content,
            isWide && styles.wideContent,
            { paddingTop: top },
          ]}
        >
          <Column style={[styles.brand, isWide && styles.wideBrand]}>
            <View style={styles.logo}>
              <Icon name="two-wheeler" size={44} color={lightColors.primary} />
            </View>
            <Column gap="xs">
              <Heading level={1} variant="display" color={headerColors.text}>
                {t('common.appName')}
              </Heading>
              <Text variant="heading" color={headerColors.text} style={styles.tagline}>
                {t('auth.tagline')}
              </Text>
            </Column>
          </Column>
          <Column
            style={[
              styles.panel,
              isWide && styles.widePanel,
              { paddingBottom: bottom + spacing.xl },
            ]}
          >
            {children}
          </Column>
        </FormScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  wideContent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 64 },
  brand: { flexGrow: 1, justifyContent: 'center', padding: 28 },
  wideBrand: { flexGrow: 0, width: 380 },
  logo: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: headerColors.text,
  },
  tagline: { fontWeight: '400', lineHeight: 26 },
  panel: {
    paddingTop: 28,
    paddingHorizontal: 20,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  widePanel: { width: 420, paddingHorizontal: 28, borderRadius: radius.sheet },
}));
