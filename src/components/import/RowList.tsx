import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CardListItem } from '@/components/Card';
import { contentStyles } from '@/components/contentStyles';
import { spacing } from '@/theme/tokens';

interface RowListProps<Item> {
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
  header: ReactElement;
  emptyState?: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized card of rows below a header. The rows hold no state, so indexes are their keys. */
export function RowList<Item>({
  items,
  renderRow,
  header,
  emptyState,
  ref,
}: RowListProps<Item>): ReactElement {
  return (
    <FlatList
      ref={ref}
      tabIndex={0}
      data={items}
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      windowSize={5}
      // The option sheets are descendants of the header, and one has a search field.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyles.narrow, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
  header: { marginBottom: spacing.lg },
});
