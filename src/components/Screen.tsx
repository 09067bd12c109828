import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/tokens';

import { contentStyles, type ContentWidth } from './contentStyles';
import { FormScrollView } from './FormScrollView';

interface ScreenProps {
  /** A ScreenHeader or a GradientHeader. */
  header: ReactNode;
  children: ReactNode;
  /** Buttons that stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the children scroll themselves, as a virtualized list does. */
  isScrollable?: boolean;
  width?: ContentWidth;
}

/** The frame of every screen: background, safe areas, keyboard avoidance and scrolling. */
export function Screen({
  header,
  children,
  footer,
  isScrollable = true,
  width = 'narrow',
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // On the web the role selects the element type, so changing it would remount the screen.
      role="main"
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already reserves.
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      {header}
      {isScrollable ? (
        <ScrollContent width={width} bottomInset={footer ? 0 : bottom}>
          {children}
        </ScrollContent>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <Footer width={width}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps {
  children: ReactNode;
  width?: ContentWidth;
  bottomInset?: number;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** A scrolling column with the screen's gutter and gaps, also for the content of a tab. */
export function ScrollContent({
  children,
  width = 'narrow',
  bottomInset = 0,
  refreshControl,
}: ScrollContentProps): ReactElement {
  const styles = useStyles();
  return (
    <FormScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      style={styles.fill}
      contentContainerStyle={[
        contentStyles[width],
        styles.content,
        { paddingBottom: bottomInset + spacing.xl },
      ]}
    >
      {children}
    </FormScrollView>
  );
}

/** The bar of main buttons at the bottom of a screen or a tab. */
export function Footer({
  children,
  width = 'narrow',
}: Pick<ScrollContentProps, 'children' | 'width'>): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
      <View style={[contentStyles[width], styles.footerContent]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: spacing.sm },
}));
