import { type FormikProps, type FormikValues, useFormik } from 'formik';
import { useRef } from 'react';
import type { Schema } from 'yup';

import { useStartDeferring } from '@/context/DeferredUpdatesContext';

import { useDiscardGuard } from './useDiscardGuard';
import { useLiveInitialValues } from './useLiveInitialValues';

/** A save to the device ends sooner, so the button shows a spinner only for a slow one. */
const SPINNER_DELAY_MS = 200;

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
  const startDeferring = useStartDeferring();
  const formik = useFormik({ initialValues, validationSchema: schema, onSubmit: submitValues });
  useLiveInitialValues(formik, initialValues, isSubmittingRef);
  const setIsExitAllowed = useDiscardGuard(isGuarded && formik.dirty);

  async function submitValues(values: Values): Promise<void> {
    // A double tap submits twice before the button is disabled.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsExitAllowed(true);
    const spinnerTimer = setTimeout(() => formik.setSubmitting(true), SPINNER_DELAY_MS);
    // A form closes after its save, so rendering it for that change would be wasted.
    const stopDeferring = startDeferring();
    try {
      await onSubmit(schema.cast(values), values);
    } finally {
      clearTimeout(spinnerTimer);
      formik.setSubmitting(false);
      isSubmittingRef.current = false;
      setIsExitAllowed(false);
      stopDeferring();
    }
  }

  // Formik's own submit renders the whole form twice, which only a form with errors needs.
  function submitForm(): Promise<void> {
    return schema.isValidSync(formik.values) ? submitValues(formik.values) : formik.submitForm();
  }

  return { ...formik, submitForm, allowExit: () => setIsExitAllowed(true) };
}
