import type { ReactElement } from 'react';
import { Switch as NativeSwitch, StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { headerColors } from '@/theme/colors';

import type { SwitchProps } from './Switch.types';

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      hitSlop={10}
      trackColor={{ true: colors.primary, false: colors.switchTrack }}
      thumbColor={headerColors.text}
      style={styles.switch}
    />
  );
}

// iOS aligns a switch to the start of its row by default.
const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });
