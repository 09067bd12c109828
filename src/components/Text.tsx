import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { Tone } from '@/theme/colors';
import { type TextVariant, typography } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `neutral` is the secondary text color. */
  tone?: Tone;
  /** For text on a header or a filled control. */
  color?: string;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  color,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textColor = color ?? (tone ? colors.tones[tone].text : colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.text,
        styles[variant],
        { color: textColor },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // In a row, text wraps in a browser by default, but overflows on a phone.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
