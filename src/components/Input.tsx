import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { layout, radius, spacing, typography } from '@/theme/tokens';

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

/** The outline that text, date and select inputs share. */
export function InputFrame({ isFocused, isInvalid, children }: InputFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  );
}

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  label,
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: layout.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
}));
