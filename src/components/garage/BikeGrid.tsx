import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BikeStatus } from '@/domain/bikeStatus';
import { useIsWideWindow } from '@/hooks/common/useIsWideWindow';
import { avatarColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { BikeCard } from './BikeCard';

const EXPANDED_LINE_COUNT = 4;

/** One column on a phone and two on a wide window. Cards list more jobs where there is room. */
export function BikeGrid({ statuses }: { statuses: readonly BikeStatus[] }): ReactElement {
  const isWide = useIsWideWindow();
  const isSingleBike = statuses.length === 1;
  return (
    <View style={styles.grid}>
      {statuses.map((status, index) => (
        <View key={status.bike.id} style={[styles.cell, isWide && !isSingleBike && styles.half]}>
          <BikeCard
            status={status}
            avatarColor={avatarColors[index % avatarColors.length]}
            lineCount={isWide || isSingleBike ? EXPANDED_LINE_COUNT : 1}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm },
  cell: { width: '100%', padding: spacing.sm },
  half: { width: '50%' },
});
