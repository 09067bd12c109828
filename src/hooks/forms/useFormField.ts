import { useField, useFormikContext } from 'formik';

export interface FormField<Value> {
  value: Value;
  setValue(value: Value): void;
  /** Set from the first submit on, so that no message shifts the layout under a first tap. */
  error: string | undefined;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const { submitCount } = useFormikContext();
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  return {
    value,
    setValue: (nextValue) => void setValue(nextValue),
    error: submitCount > 0 && typeof error === 'string' ? error : undefined,
  };
}
