import type { ReactElement } from 'react';

import { SwitchRow, type SwitchRowProps } from '@/components/SwitchRow';
import { useFormField } from '@/hooks/forms/useFormField';

export function SwitchField({
  name,
  ...props
}: Omit<SwitchRowProps, 'isOn' | 'onChange'> & { name: string }): ReactElement {
  const { value, setValue } = useFormField<boolean>(name);
  return <SwitchRow {...props} isOn={value} onChange={setValue} />;
}
