import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { contentStyles } from '@/components/contentStyles';
import type { BikeStatus } from '@/domain/bikeStatus';
import { useIsWideWindow } from '@/hooks/common/useIsWideWindow';
import { avatarColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { BikeCard } from './BikeCard';

const EXPANDED_LINE_COUNT = 4;

interface BikeGridProps extends Pick<FlatListProps<BikeStatus>, 'refreshControl'> {
  statuses: readonly BikeStatus[];
  header: ReactElement | null;
  footer: ReactElement;
}

/** One column on a phone and two on a wide window. Cards list more jobs where there is room. */
export function BikeGrid({
  statuses,
  header,
  footer,
  refreshControl,
}: BikeGridProps): ReactElement {
  const isWide = useIsWideWindow();
  const isSingleBike = statuses.length === 1;
  const columnCount = isWide && !isSingleBike ? 2 : 1;
  return (
    <FlatList
      // A FlatList cannot change its number of columns.
      key={columnCount}
      numColumns={columnCount}
      data={statuses}
      keyExtractor={({ bike }) => bike.id}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, columnCount === 2 && styles.half]}>
          <BikeCard
            status={item}
            avatarColor={avatarColors[index % avatarColors.length]}
            lineCount={isWide || isSingleBike ? EXPANDED_LINE_COUNT : 1}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.cell}
      refreshControl={refreshControl}
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={[contentStyles.wide, styles.grid]}
    />
  );
}

// The padding of the grid and that of a cell add up to the screen's gutter.
const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  cell: { padding: spacing.sm },
  half: { width: '50%' },
});
