import { StyleSheet } from 'react-native';

import { layout, spacing } from '@/theme/tokens';

export type ContentWidth = 'narrow' | 'wide';

const column = { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg } as const;

/** A centered column with the screen's gutter. Use it as a list's `contentContainerStyle`. */
export const contentStyles = StyleSheet.create({
  narrow: { ...column, maxWidth: layout.narrowContentWidth },
  wide: { ...column, maxWidth: layout.wideContentWidth },
});
