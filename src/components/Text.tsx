import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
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
  const toneStyles = useToneStyles();
  const colorStyle = color ? { color } : toneStyles[tone ?? 'none'];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.text, styles[variant], colorStyle, isCentered && styles.centered, style]}
    />
  );
}

// On the web, a style sheet's entry is compiled once, and an inline style on every render.
const useToneStyles = createThemedStyles(({ text, tones }) => ({
  none: { color: text },
  primary: { color: tones.primary.text },
  neutral: { color: tones.neutral.text },
  overdue: { color: tones.overdue.text },
  due_soon: { color: tones.due_soon.text },
  ok: { color: tones.ok.text },
}));

const styles = StyleSheet.create({
  ...typography,
  // In a row, text wraps in a browser by default, but overflows on a phone.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
