import { useWindowDimensions } from 'react-native';

import { layout } from '@/theme/tokens';

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= layout.wideWindowWidth;
}
