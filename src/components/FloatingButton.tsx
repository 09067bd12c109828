import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';

/** Floats over the bottom right of its parent. Lists add `layout.floatingButtonClearance`. */
export function FloatingButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>,
): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <Button icon="add" {...props} style={[styles.button, { bottom: bottom + spacing.lg }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: radius.round,
    boxShadow: colors.floatingShadow,
  },
}));
