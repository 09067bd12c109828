import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { SubmitButton } from '@/components/form/SubmitButton';
import { SheetPanel, type SheetPanelProps } from '@/components/SheetPanel';
import type { Form } from '@/hooks/forms/useForm';

interface FormPanelProps<Values> extends Omit<SheetPanelProps, 'footer'> {
  form: Form<Values>;
  submitLabel: string;
  secondaryButton?: ReactNode;
}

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
