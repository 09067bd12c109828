import { type FormikProps, type FormikValues, useFormik } from 'formik';
import { useRef } from 'react';
import type { Schema } from 'yup';

import { useDiscardGuard } from './useDiscardGuard';
import { useLiveInitialValues } from './useLiveInitialValues';

export interface FormOptions<Values, Output> {
  /** Field contents. Numbers and amounts are the typed text. Unedited fields follow a change. */
  initialValues: Values;
  schema: Schema<Output>;
  /** Receives the parsed values. Navigating while it runs does not ask about discarding. */
  onSubmit(output: Output, values: Values): Promise<unknown>;
  /** False for a form whose changes need no protection, such as a search. */
  isGuarded?: boolean;
}

export type Form<Values> = FormikProps<Values> & {
  /** Lets the screen close without a question, as after deleting the edited record. */
  allowExit(): void;
};

export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
  isGuarded = true,
}: FormOptions<Values, Output>): Form<Values> {
  const isSubmittingRef = useRef(false);
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    async onSubmit(values) {
      // A double tap submits twice before the button is disabled.
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      setIsExitAllowed(true);
      try {
        await onSubmit(schema.cast(values), values);
      } finally {
        isSubmittingRef.current = false;
        setIsExitAllowed(false);
      }
    },
  });
  useLiveInitialValues(formik, initialValues);
  const setIsExitAllowed = useDiscardGuard(isGuarded && formik.dirty);
  return { ...formik, allowExit: () => setIsExitAllowed(true) };
}
