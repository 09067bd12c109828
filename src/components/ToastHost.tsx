import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { IconTile } from './IconTile';
import { Text } from './Text';
import { toastState } from './toastState';

function ToastCard({
  type,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const isError = type === 'error';
  const isShownInSheet = useStore(toastState, ({ sheetIds }) => isError && sheetIds.length > 0);

  useEffect(() => {
    if (!isVisible || !text1) return undefined;
    AccessibilityInfo.announceForAccessibility(text1);
    if (isError) toastState.setState({ error: { title: text1, message: text2 } });
    return () => toastState.setState({ error: null });
  }, [isVisible, isError, text1, text2]);

  // The library only moves a hidden toast off the screen, where screen readers would find it.
  if (!isVisible || isShownInSheet) return null;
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

/** Toasts appear above the keyboard, the tab bar and the footer buttons. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The library's own keyboard avoidance works only on iOS.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <View style={styles.layer}>
        <Toast
          avoidKeyboard={false}
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={bottom + 92}
          visibilityTime={3500}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { flex: 1, pointerEvents: 'box-none' },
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
