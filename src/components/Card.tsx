import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

/** A padded surface. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A surface for a few rows, with a divider between them. */
export function CardList({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, styles.rows, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive items look like one CardList. */
export function CardListItem({
  isFirst,
  isLast,
  hasDivider = !isFirst,
  children,
}: CardListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, styles.rows, isFirst && styles.first, isLast && styles.last]}>
      {hasDivider && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: colors.cardShadow,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  rows: { paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
  // A shadow would fall on the neighboring rows, so items have an outline instead.
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
