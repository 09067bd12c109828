import { type CSSProperties, type ReactElement, useState } from 'react';

import { useTheme } from '@/context/ThemeContext';
import { typography } from '@/theme/tokens';

import type { DateInputProps } from './DateInput.types';
import { InputFrame } from './Input';

export function DateInput({
  label,
  value,
  onChange,
  mode = 'date',
  minDate,
  maxDate,
  isInvalid,
}: DateInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const color = value ? colors.text : colors.textSecondary;
  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        min={minDate}
        max={maxDate}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...inputStyle, color, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </InputFrame>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'transparent',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: typography.body.fontSize,
};
