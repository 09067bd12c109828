import { type ReactElement, useState } from 'react';

import { type Option, OptionSheet } from '@/components/OptionSheet';
import { SelectInput } from '@/components/SelectInput';

import { FieldLayout } from './FieldLayout';

export interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  placeholder?: string;
  hint?: string;
  error?: string;
}

/** A labeled picker for state outside a form. In a form, use SelectField. */
export function Select<Value extends string | number | null>({
  label,
  placeholder,
  hint,
  error,
  ...props
}: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <SelectInput
        label={label}
        text={selectedOption?.label ?? ''}
        placeholder={placeholder}
        isInvalid={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} title={label} onClose={() => setIsOpen(false)} />}
    </FieldLayout>
  );
}
