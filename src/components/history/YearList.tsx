import { type ReactElement, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardListItem } from '@/components/Card';
import { contentStyles } from '@/components/contentStyles';
import { SectionTitle } from '@/components/Section';
import type { CalendarDate } from '@/domain/dates';
import { groupByYear, type YearSection } from '@/domain/history/order';
import { layout, spacing } from '@/theme/tokens';

interface YearListProps<Item> {
  /** Sorted by date. */
  records: readonly Item[];
  renderRow(record: Item): ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualized list with one card per year. It scrolls clear of a floating button. */
export function YearList<Item extends { id: string; date: CalendarDate }>({
  records,
  renderRow,
  header,
  emptyState,
}: YearListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const sections = useMemo(
    () => groupByYear(records).map((section) => ({ ...section, key: section.year })),
    [records],
  );

  return (
    <SectionList<Item, YearSection<Item>>
      sections={sections}
      keyExtractor={(record) => record.id}
      renderSectionHeader={({ section }) => (
        <View style={styles.year}>
          <SectionTitle title={section.year} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        contentStyles.narrow,
        { paddingTop: spacing.lg, paddingBottom: bottom + layout.floatingButtonClearance },
      ]}
    />
  );
}

const styles = StyleSheet.create({ year: { paddingTop: spacing.lg, paddingBottom: spacing.sm } });
