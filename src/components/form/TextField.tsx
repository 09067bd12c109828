import { useFormikContext } from 'formik';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';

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
  ...props
}: TextFieldProps): ReactElement {
  const { value, setValue, error } = useFormField<string>(name);
  const { errors, submitCount, isSubmitting } = useFormikContext();
  const inputRef = useRef<TextInput>(null);
  const handledSubmitCountRef = useRef(submitCount);
  const hasFirstError = Object.keys(errors)[0] === name;

  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  // Focusing the first invalid field after a submit also scrolls it into view.
  useEffect(() => {
    if (isSubmitting || handledSubmitCountRef.current === submitCount) return;
    handledSubmitCountRef.current = submitCount;
    if (hasFirstError) inputRef.current?.focus();
  }, [hasFirstError, isSubmitting, submitCount]);

  return (
    <FieldLayout label={props.label} hint={hint} error={error}>
      <Input
        {...props}
        ref={inputRef}
        value={value}
        isInvalid={error !== undefined}
        onChangeText={(text) => {
          setValue(text);
          onChangeText?.(text);
        }}
      />
    </FieldLayout>
  );
}
