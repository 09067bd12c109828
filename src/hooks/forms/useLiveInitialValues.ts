import type { FormikProps, FormikValues } from 'formik';
import { type RefObject, useEffect } from 'react';
import isEqual from 'react-fast-compare';

/**
 * Copies a change of `initialValues` into the fields that the rider has not edited, so that saving
 * an open form does not revert what another device has synced since.
 */
export function useLiveInitialValues<Values extends FormikValues>(
  formik: FormikProps<Values>,
  initialValues: Values,
  isSubmittingRef: RefObject<boolean>,
): void {
  useEffect(() => {
    const { initialValues: previousValues, values, submitCount } = formik;
    if (isSubmittingRef.current || isEqual(previousValues, initialValues)) return;
    const edits = Object.entries(values).filter(
      ([name, value]) => !isEqual(value, previousValues[name]),
    );
    formik.resetForm({ values: initialValues, submitCount });
    void formik.setValues({ ...initialValues, ...Object.fromEntries(edits) });
  });
}
