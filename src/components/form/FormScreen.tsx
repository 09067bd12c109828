import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ScreenHeader';
import type { Form } from '@/hooks/forms/useForm';

import { SubmitButton } from './SubmitButton';

interface FormScreenProps<Values> extends ScreenHeaderProps {
  form: Form<Values>;
  submitLabel: string;
  children: ReactNode;
}

export function FormScreen<Values>({
  form,
  submitLabel,
  children,
  ...headerProps
}: FormScreenProps<Values>): ReactElement {
  return (
    <FormikProvider value={form}>
      <Screen
        width={headerProps.width}
        header={<ScreenHeader exitIcon="close" {...headerProps} />}
        footer={<SubmitButton label={submitLabel} />}
      >
        {children}
      </Screen>
    </FormikProvider>
  );
}
