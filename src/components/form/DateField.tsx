import type { ReactElement } from 'react';

import { DateInput } from '@/components/DateInput';
import type { DateInputProps } from '@/components/DateInput.types';
import { useFormField } from '@/hooks/forms/useFormField';

import { FieldLayout } from './FieldLayout';

interface DateFieldProps extends Omit<DateInputProps, 'value' | 'onChange' | 'isInvalid'> {
  name: string;
  hint?: string;
  onChange?(value: string): void;
}

export function DateField({ name, hint, onChange, ...props }: DateFieldProps): ReactElement {
  const { value, setValue, error } = useFormField<string>(name);
  return (
    <FieldLayout label={props.label} hint={hint} error={error}>
      <DateInput
        {...props}
        value={value}
        isInvalid={error !== undefined}
        onChange={(nextValue) => {
          setValue(nextValue);
          onChange?.(nextValue);
        }}
      />
    </FieldLayout>
  );
}
