import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import { useVisitedIndexes } from '@/hooks/common/useVisitedIndexes';

import type { PagerProps } from './Pager.types';

export function Pager({
  pageCount,
  selectedIndex,
  onSelect,
  renderPage,
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(selectedIndex);
  const nativeIndexRef = useRef(selectedIndex);
  const [hasSwiped, setHasSwiped] = useState(false);
  const visitedIndexes = useVisitedIndexes(selectedIndex);

  useEffect(() => {
    // Android selects a swiped page while it still moves, and the command would end that animation.
    if (selectedIndex === nativeIndexRef.current) return;
    nativeIndexRef.current = selectedIndex;
    pagerRef.current?.setPageWithoutAnimation(selectedIndex);
  }, [selectedIndex]);

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      initialPage={initialIndex}
      keyboardDismissMode="on-drag"
      onPageSelected={({ nativeEvent }) => {
        nativeIndexRef.current = nativeEvent.position;
        onSelect(nativeEvent.position);
      }}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') setHasSwiped(true);
      }}
      style={styles.pager}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} collapsable={false} aria-hidden={index !== selectedIndex}>
          {(hasSwiped || visitedIndexes.includes(index)) && renderPage(index)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
