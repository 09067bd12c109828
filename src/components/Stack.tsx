import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Column({ gap = 'lg', style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[gapStyles[gap], style]} />;
}

export function Row({
  gap = 'sm',
  isWrapping = false,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <View {...props} style={[styles.row, isWrapping && styles.wrapping, gapStyles[gap], style]} />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
