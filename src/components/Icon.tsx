import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { Tone } from '@/theme/colors';
import { IconSet } from '@/theme/iconSet';

/** To use another Material icon, write its name in the code and run `npm run generate:icons`. */
export type IconName = keyof typeof IconSet.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** A decorative icon. Its fixed box keeps the layout still while the font loads. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  tone = 'neutral',
  color,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <IconSet name={name} size={size} color={color ?? colors.tones[tone].text} />
    </View>
  );
});
