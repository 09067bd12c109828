import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

const MIN_FIELD_WIDTH = 160;

export interface FieldLayoutProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="detail" tone="overdue">
      {error}
    </Text>
  );
}

/** A label above an input, and its error or hint below. The input carries the same label. */
export function FieldLayout({ label, hint, error, children }: FieldLayoutProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="detailStrong" tone="neutral">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {!error && !!hint && (
        <Text variant="detail" tone="neutral">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Fields side by side, which stack on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.cell, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
