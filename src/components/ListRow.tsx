import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'testID'
> {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  /** More lines under the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row. It must not be a control itself. */
  trailing?: ReactNode;
  /** A control beside the pressable area, such as a switch or an icon button. */
  control?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  children,
  leading,
  value,
  trailing,
  control,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined && control === undefined;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone={titleTone}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" tone="neutral">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {!!value && (
        <Text variant="detail" tone="neutral" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={22} />}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable {...props} onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View testID={props.testID} style={styles.row}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, minWidth: '35%' },
  value: { maxWidth: '45%', textAlign: 'right' },
});
