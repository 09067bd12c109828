import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { SheetPanel, type SheetPanelProps } from '@/components/SheetPanel';
import type { Form } from '@/hooks/forms/useForm';

import { SubmitButton } from './SubmitButton';

export interface FormPanelProps<Values> extends Omit<SheetPanelProps, 'footer'> {
  form: Form<Values>;
  submitLabel: string;
  secondaryButton?: ReactNode;
}

/** A form as one step of a SheetModal, or as a sheet route. */
export function FormPanel<Values>({
  form,
  submitLabel,
  secondaryButton,
  ...panelProps
}: FormPanelProps<Values>): ReactElement {
  return (
    <FormikProvider value={form}>
      <SheetPanel
        {...panelProps}
        footer={
          <>
            <SubmitButton label={submitLabel} />
            {secondaryButton}
          </>
        }
      />
    </FormikProvider>
  );
}
