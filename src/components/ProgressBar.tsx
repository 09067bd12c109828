import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { Tone } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped. */
  fraction: number;
  tone?: Tone;
  /** Without a label the bar is decorative, for a row whose text gives the same facts. */
  label?: string;
}

export function ProgressBar({ fraction, tone = 'primary', label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const accessibilityProps = label
    ? ({ role: 'progressbar', 'aria-label': label, 'aria-valuenow': percent } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={styles.track}>
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.tones[tone].bar }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 5, borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: 5, minWidth: 5, borderRadius: radius.round },
}));
