import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { Tone } from '@/theme/colors';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** A decorative icon. Its fixed box keeps the layout still while the font loads. */
export function Icon({ name, size = 24, tone = 'neutral', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={color ?? colors.tones[tone].text} />
    </View>
  );
}
