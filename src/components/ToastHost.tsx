import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { IconTile } from './IconTile';
import { Text } from './Text';

function ToastCard({
  type,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  useEffect(() => {
    if (isVisible && text1) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);

  // The library only moves a hidden toast off the screen, where screen readers would find it.
  if (!isVisible) return null;
  const isError = type === 'error';
  return (
    <View role="alert" style={styles.card}>
      <IconTile name={isError ? 'error' : 'check'} tone={isError ? 'overdue' : 'ok'} size={32} />
      <View style={styles.texts}>
        <Text variant="detailStrong" color={colors.background}>
          {text1}
        </Text>
        {!!text2 && (
          <Text variant="detail" color={colors.background}>
            {text2}
          </Text>
        )}
      </View>
    </View>
  );
}

const renderToast = (params: ToastConfigParams<unknown>): ReactElement => <ToastCard {...params} />;
const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/** Toasts appear above the tab bar and the footer buttons, clear of every header control. */
export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + 92}
      visibilityTime={3500}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
    // Inverted, so that a toast does not look like one of the cards under it.
    backgroundColor: colors.text,
    boxShadow: colors.floatingShadow,
    pointerEvents: 'none',
  },
  texts: { flexShrink: 1 },
}));
