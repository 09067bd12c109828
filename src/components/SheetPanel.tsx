import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { SheetCloseContext } from '@/context/SheetCloseContext';
import { useIsWideWindow } from '@/hooks/common/useIsWideWindow';
import type { Tone } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { FormScrollView } from './FormScrollView';
import { Heading } from './Heading';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { SheetError } from './SheetError';
import { SheetHandle } from './SheetHandle';
import { Column, Row } from './Stack';

export interface SheetPanelProps {
  title: string;
  icon?: IconName;
  iconTone?: Tone;
  onClose(): void;
  children?: ReactNode;
  /** Buttons that stay above the keyboard. */
  footer?: ReactNode;
  /** False when the children are a list that scrolls itself. */
  isScrollable?: boolean;
}

/** A bottom sheet with its backdrop, centered in a wide window. It fills a transparent route. */
export function SheetPanel({
  title,
  icon,
  iconTone,
  onClose,
  children,
  footer,
  isScrollable = true,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const [translateY] = useState(() => new Animated.Value(48));
  useImperativeHandle(useContext(SheetCloseContext), () => onClose, [onClose]);

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const animation = Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  // A toast of an earlier action would cover the sheet's buttons.
  useEffect(() => Toast.hide(), []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, isWide && styles.centered, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isWide && styles.dialog,
          { paddingBottom: insets.bottom + spacing.lg, transform: [{ translateY }] },
        ]}
      >
        <SheetHandle onClose={onClose} />
        <Row gap="md" style={styles.header}>
          {icon && <IconTile name={icon} tone={iconTone} />}
          <Heading variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
            {title}
          </Heading>
          <IconButton icon="close" tone="neutral" label={t('common.close')} onPress={onClose} />
        </Row>
        {isScrollable ? (
          <FormScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.content, styles.list]}>{children}</View>
        )}
        <SheetError />
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  centered: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { maxHeight: 720, marginBottom: spacing.xl, borderRadius: radius.sheet },
  header: { paddingLeft: 20, paddingRight: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: 20, paddingVertical: spacing.sm },
  list: { flexShrink: 1 },
  footer: { paddingHorizontal: 20, paddingTop: spacing.md },
}));
