import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { Heading } from './Heading';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Smaller, for a tab or a search without results. */
  isCompact?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap={isCompact ? 'lg' : 'xl'} style={styles.container}>
      <IconTile name={icon} tone={tone} size={isCompact ? 80 : 128} />
      <Column gap="sm" style={styles.stretched}>
        <Heading variant={isCompact ? 'heading' : 'title'} isCentered>
          {title}
        </Heading>
        <Text tone="neutral" isCentered>
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.stretched}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  stretched: { alignSelf: 'stretch' },
});
