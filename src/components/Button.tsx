import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { type Colors, headerColors } from '@/theme/colors';
import { layout, radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText' | 'header';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(colors: Colors, variant: ButtonVariant): { fill: string; text: string } {
  return {
    primary: { fill: colors.primary, text: colors.onPrimary },
    secondary: { fill: colors.surface, text: colors.tones.primary.text },
    text: { fill: 'transparent', text: colors.tones.primary.text },
    danger: { fill: colors.danger, text: colors.onDanger },
    dangerText: { fill: 'transparent', text: colors.danger },
    header: { fill: headerColors.text, text: headerColors.buttonText },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, text } = getButtonColors(colors, variant);
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill },
        variant === 'secondary' && { borderWidth: 1, borderColor: colors.border },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 20 : 22} color={text} />}
      <Text
        variant={isCompact ? 'detailStrong' : 'bodyStrong'}
        color={text}
        maxFontSizeMultiplier={variant === 'header' ? 1.2 : 2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: {
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center', fontWeight: '700' },
});
