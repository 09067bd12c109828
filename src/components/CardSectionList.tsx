import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '@/theme/tokens';

import { CardListItem } from './Card';
import { contentStyles } from './contentStyles';
import { SectionTitle } from './Section';

export interface CardSection<Item> {
  key: string;
  title: string;
  data: readonly Item[];
}

export interface CardSectionListProps<Item> {
  sections: readonly CardSection<Item>[];
  renderRow(item: Item): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** The number of rows and section titles in the first render. */
  initialItemCount?: number;
  emptyState?: ReactElement;
}

/** A virtualized list with one titled card per section. It scrolls clear of a floating button. */
export function CardSectionList<Item extends { id: string }>({
  sections,
  renderRow,
  header,
  footer,
  initialItemCount = 8,
  emptyState,
}: CardSectionListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <SectionList<Item, CardSection<Item>>
      sections={sections}
      keyExtractor={(item) => item.id}
      renderSectionHeader={({ section }) => (
        <View style={styles.title}>
          <SectionTitle title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      stickySectionHeadersEnabled={false}
      initialNumToRender={initialItemCount}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        contentStyles.narrow,
        { paddingBottom: bottom + layout.floatingButtonClearance },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
