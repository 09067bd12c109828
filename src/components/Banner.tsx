import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MIN_TEXT_WIDTH = 160;

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'accessibilityLabel'>;
  onDismiss?(): void;
  /** More content under the message. */
  children?: ReactNode;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  onDismiss,
  children,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // With large text, the action moves under the message.
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View
      role={tone === 'overdue' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors.tones[tone].tint }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text variant="detailStrong" tone={tone}>
            {title}
          </Text>
          {!!message && (
            <Text variant="detail" tone={tone}>
              {message}
            </Text>
          )}
          {children}
        </View>
        {action && <Button {...action} isCompact />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label={t('common.dismiss')} tone={tone} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // Yoga ignores the flexBasis of a row's only child that both grows and shrinks, and never wraps.
  texts: { flexGrow: 1, maxWidth: '100%' },
  dismiss: { margin: -spacing.sm, alignSelf: 'flex-start' },
});
