import type { ReactElement } from 'react';
import { View } from 'react-native';

import { headerColors } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { layout, radius } from '@/theme/tokens';

import type { SwitchProps } from './Switch.types';
import { Touchable } from './Touchable';

/** The switch of react-native-web is smaller than a touch target. */
export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { height: layout.touchTarget, justifyContent: 'center' },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.switchTrack },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: headerColors.text },
}));
