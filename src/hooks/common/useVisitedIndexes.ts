import { useState } from 'react';

/** Every index that `selectedIndex` has had, including the current one. */
export function useVisitedIndexes(selectedIndex: number): readonly number[] {
  const [visitedIndexes, setVisitedIndexes] = useState([selectedIndex]);
  if (!visitedIndexes.includes(selectedIndex)) {
    setVisitedIndexes([...visitedIndexes, selectedIndex]);
  }
  return visitedIndexes;
}
