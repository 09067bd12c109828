import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/Button';

export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'isLoading'>): ReactElement {
  const { submitForm, isSubmitting } = useFormikContext();
  return <Button {...props} isLoading={isSubmitting} onPress={submitForm} />;
}
