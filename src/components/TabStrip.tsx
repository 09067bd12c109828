import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabStripProps {
  labels: readonly string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function TabStrip({ labels, selectedIndex, onSelect }: TabStripProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {labels.map((label, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              tone={isSelected ? 'primary' : 'neutral'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -1,
    paddingTop: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primary },
}));
