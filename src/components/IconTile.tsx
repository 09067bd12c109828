import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { headerColors, type Tone } from '@/theme/colors';
import { radius } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** A solid background with a white icon, instead of the tone's tint. */
  fillColor?: string;
}

export function IconTile({
  name,
  tone = 'primary',
  size = 44,
  fillColor,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = fillColor ?? colors.tones[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon
        name={name}
        size={Math.round(size * 0.54)}
        tone={tone}
        color={fillColor && headerColors.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
