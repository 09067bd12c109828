import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { type FailureCode, getFailureText } from '@/i18n/failures';
import { haptics } from '@/services/haptics';

export interface Toasts {
  showSuccess(message: string, detail?: string): void;
  showError(message: string, detail?: string): void;
  /** Shows an API failure in the rider's words. */
  showFailure(failure: { code: FailureCode }): void;
}

export function useToast(): Toasts {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      showSuccess(text1, text2) {
        haptics.playSuccess();
        Toast.show({ type: 'success', text1, text2 });
      },
      showError: (text1, text2) => Toast.show({ type: 'error', text1, text2 }),
      showFailure: ({ code }) => Toast.show({ type: 'error', text1: getFailureText(t, code) }),
    }),
    [t],
  );
}
