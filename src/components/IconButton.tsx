import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { headerColors, type Tone } from '@/theme/colors';
import { layout, radius } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** The header variants are white, for a gradient header. */
  variant?: 'plain' | 'header' | 'headerFilled';
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  variant = 'plain',
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const plainColor = tone ? colors.tones[tone].text : colors.text;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, variant === 'headerFilled' && styles.filled]}
    >
      <Icon name={icon} color={variant === 'plain' ? plainColor : headerColors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: 'rgba(255, 255, 255, 0.18)' },
});
