import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVisitedIndexes } from '@/hooks/common/useVisitedIndexes';

import type { PagerProps } from './Pager.types';

/** Browsers use horizontal swipes for their own history, so pages change only by the tabs. */
export function Pager({ selectedIndex, renderPage }: PagerProps): ReactElement {
  const visitedIndexes = useVisitedIndexes(selectedIndex);
  return (
    <>
      {visitedIndexes.map((index) => (
        <View key={index} style={index === selectedIndex ? styles.selected : styles.hidden}>
          {renderPage(index)}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ selected: { flex: 1 }, hidden: { display: 'none' } });
