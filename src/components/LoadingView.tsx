import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { contentStyles } from './contentStyles';
import { Skeleton } from './Skeleton';

/** Fills the window until a screen can be shown. */
export function LoadingView(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={contentStyles.narrow}>
        <Skeleton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, paddingTop: 128, backgroundColor: colors.background },
}));
