import type { ReactElement } from 'react';

import { useTheme } from '@/context/ThemeContext';
import { useHaptics } from '@/hooks/common/useHaptics';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const ICONS = {
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
} as const;

interface CheckRowProps extends Omit<ListRowProps, 'leading' | 'onPress' | 'role'> {
  role?: keyof typeof ICONS;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckRow({
  role = 'checkbox',
  isChecked,
  onChange,
  trailing = null,
  ...props
}: CheckRowProps): ReactElement {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const icon = isChecked ? (
    <Icon name={ICONS[role].checked} color={colors.primary} />
  ) : (
    <Icon name={ICONS[role].unchecked} />
  );
  return (
    <ListRow
      {...props}
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        playSelection();
        onChange(!isChecked);
      }}
      leading={icon}
      trailing={trailing}
    />
  );
}
