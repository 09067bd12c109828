import type { ReactElement } from 'react';

import { SheetModal } from '@/components/Sheet';
import { useGuardedClose } from '@/hooks/forms/useGuardedClose';

import { FormPanel, type FormPanelProps } from './FormPanel';

/** A form in a sheet, which asks before its changes are discarded. */
export function FormSheet<Values>(props: FormPanelProps<Values>): ReactElement {
  const close = useGuardedClose(props.form, props.onClose);
  return (
    <SheetModal title={props.title}>
      <FormPanel {...props} onClose={close} />
    </SheetModal>
  );
}
