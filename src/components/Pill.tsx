import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'primary', icon }: PillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.round,
  },
});
