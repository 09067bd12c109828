import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';
import type { SheetPanelProps } from '@/components/SheetPanel';
import { useConfirmDiscard } from '@/hooks/forms/useConfirmDiscard';
import type { Form } from '@/hooks/forms/useForm';

import { SubmitButton } from './SubmitButton';

interface FormSheetProps<Values> extends Omit<SheetPanelProps, 'footer'> {
  form: Form<Values>;
  submitLabel: string;
}

/** A form in a sheet, which asks before its changes are discarded. */
export function FormSheet<Values>({
  form,
  submitLabel,
  onClose,
  ...props
}: FormSheetProps<Values>): ReactElement {
  const confirmDiscard = useConfirmDiscard();

  async function close(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }

  return (
    <FormikProvider value={form}>
      <Sheet {...props} onClose={close} footer={<SubmitButton label={submitLabel} />} />
    </FormikProvider>
  );
}
