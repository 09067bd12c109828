import { useFormikContext } from 'formik';
import { type ReactElement, useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { type BlurEvent, type FocusEvent, Platform, type TextInput } from 'react-native';

import { FocusedInputContext } from '@/components/FormScrollView';
import { Input, type InputProps } from '@/components/Input';
import { useFormField } from '@/hooks/forms/useFormField';

import { FieldLayout } from './FieldLayout';

export interface TextFieldProps extends Omit<InputProps, 'value' | 'isInvalid'> {
  name: string;
  hint?: string;
}

export function TextField({
  ref,
  name,
  hint,
  onChangeText,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ...props
}: TextFieldProps): ReactElement {
  const { value, setValue, error } = useFormField<string>(name);
  const { errors, submitCount, isSubmitting } = useFormikContext();
  const inputRef = useRef<TextInput>(null);
  const focusedInputRef = useContext(FocusedInputContext);
  const handledSubmitCountRef = useRef(submitCount);
  const hasFirstError = Object.keys(errors)[0] === name;

  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  // Focusing the first invalid field after a submit also scrolls it into view.
  useEffect(() => {
    if (isSubmitting || handledSubmitCountRef.current === submitCount) return;
    handledSubmitCountRef.current = submitCount;
    if (hasFirstError) inputRef.current?.focus();
  }, [hasFirstError, isSubmitting, submitCount]);

  function handleFocus(event: FocusEvent): void {
    focusedInputRef.current = inputRef.current;
    // iOS applies selectTextOnFocus only in a call of focus(), so autoFocus selects nothing.
    if (selectTextOnFocus && Platform.OS === 'ios') inputRef.current?.setSelection(0, value.length);
    // The web applies it after a timer, and so can select and lose the first typed digit.
    if (selectTextOnFocus && Platform.OS === 'web')
      (event.target as unknown as HTMLInputElement).select();
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    if (focusedInputRef.current === inputRef.current) focusedInputRef.current = null;
    onBlur?.(event);
  }

  return (
    <FieldLayout label={props.label} hint={hint} error={error}>
      <Input
        {...props}
        ref={inputRef}
        value={value}
        selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
        isInvalid={error !== undefined}
        accessibilityHint={error ?? hint}
        onFocus={handleFocus}
        onBlur={handleBlur}
        onChangeText={(text) => {
          setValue(text);
          onChangeText?.(text);
        }}
      />
    </FieldLayout>
  );
}
