import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Heading } from './Heading';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactElement {
  return (
    <Row style={styles.inset}>
      <Heading variant="detailStrong" tone="neutral" style={styles.title}>
        {title}
      </Heading>
      {trailing}
    </Row>
  );
}

export function Section({
  children,
  footnote,
  ...titleProps
}: SectionTitleProps & { children?: ReactNode; footnote?: string }): ReactElement {
  return (
    <Column gap="sm">
      <SectionTitle {...titleProps} />
      {children}
      {footnote !== undefined && (
        <Text variant="detail" tone="neutral" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
  title: { flex: 1 },
});
