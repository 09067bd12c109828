import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSyncSummary } from '@/hooks/common/useSyncSummary';
import { headerColors } from '@/theme/colors';
import { layout, radius, spacing } from '@/theme/tokens';

import { SYNC_APPEARANCE } from './syncAppearance';

/**
 * A quiet line for a gradient header, shown only while sync is held up. A normal push ends within
 * moments and would only make the header jump.
 */
export function SyncIndicator(): ReactElement | null {
  const navigation = useNavigation();
  const { state, text } = useSyncSummary();
  if (state === 'synced' || state === 'pending') return null;
  return (
    <Touchable onPress={() => navigation.navigate('SyncStatus')} style={styles.indicator}>
      <Icon name={SYNC_APPEARANCE[state].icon} size={18} color={headerColors.text} />
      <Text
        variant="detail"
        color={headerColors.text}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </Text>
      <Icon name="chevron-right" size={18} color={headerColors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: headerColors.tile,
  },
  text: { flex: 1 },
});
