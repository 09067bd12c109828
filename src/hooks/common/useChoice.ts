import { useContext } from 'react';

import { DialogContext, type ShowDialog } from '@/context/DialogContext';

/** Asks a question with up to two answers besides Cancel. */
export function useChoice(): ShowDialog {
  return useContext(DialogContext);
}
