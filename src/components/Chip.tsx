import type { ReactElement } from 'react';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { layout, radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Makes the chip a checkbox. Without it, the chip is a button, such as a suggestion. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  const iconName = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {iconName && <Icon name={iconName} size={18} tone="primary" />}
      <Text variant="detailStrong" tone="primary" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tones.primary.tint },
  label: { flexShrink: 1 },
}));
