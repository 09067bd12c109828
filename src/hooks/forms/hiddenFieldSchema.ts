import { mixed } from 'yup';

/** For a field that the form currently hides: its text becomes null without validation. */
export const hiddenFieldSchema = mixed()
  .nullable()
  .default(null)
  .transform(() => null);
