import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentedControlProps } from '@/components/SegmentedControl';
import { useFormField } from '@/hooks/forms/useFormField';

import { FieldLayout } from './FieldLayout';

interface SegmentedFieldProps<Value extends string> extends Pick<
  SegmentedControlProps<Value>,
  'label' | 'options'
> {
  name: string;
  hint?: string;
}

export function SegmentedField<Value extends string>({
  name,
  hint,
  ...props
}: SegmentedFieldProps<Value>): ReactElement {
  const { value, setValue, error } = useFormField<Value>(name);
  return (
    <FieldLayout label={props.label} hint={hint} error={error}>
      <SegmentedControl {...props} value={value} onChange={setValue} />
    </FieldLayout>
  );
}
