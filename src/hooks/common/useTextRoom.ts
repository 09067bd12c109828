import { useWindowDimensions } from 'react-native';

// Both are window widths at normal text size.
const NARROW_WIDTH = 360;
const MINIMUM_WIDTH_FOR_TILE = 280;

export interface TextRoom {
  /** A small phone, or slightly enlarged text. */
  isNarrow: boolean;
  /** False with large text, where a row's icon tile would make its words break. */
  hasRoomForTile: boolean;
}

export function useTextRoom(): TextRoom {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return {
    isNarrow: scaledWidth < NARROW_WIDTH,
    hasRoomForTile: scaledWidth >= MINIMUM_WIDTH_FOR_TILE,
  };
}
