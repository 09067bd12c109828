import type { ReactElement } from 'react';

import { useFormField } from '@/hooks/forms/useFormField';

import { Select, type SelectProps } from './Select';

export function SelectField<Value extends string | number | null>({
  name,
  ...props
}: Omit<SelectProps<Value>, 'value' | 'onChange' | 'error'> & { name: string }): ReactElement {
  const { value, setValue, error } = useFormField<Value>(name);
  return <Select {...props} value={value} onChange={setValue} error={error} />;
}
