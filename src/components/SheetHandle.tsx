import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

const CLOSE_DISTANCE = 40;

/** The grabber at the top of a sheet. A downward swipe on it closes the sheet. */
export function SheetHandle({ onClose }: { onClose(): void }): ReactElement {
  const styles = useStyles();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DISTANCE) onClose();
    });
  // A modal is a separate native window on Android and needs its own gesture root.
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.area}>
          <View style={styles.grabber} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 0 },
  area: { alignItems: 'center', paddingVertical: spacing.md },
  grabber: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.border },
}));
