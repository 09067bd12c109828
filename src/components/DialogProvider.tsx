import { t } from 'i18next';
import type { PropsWithChildren, ReactElement } from 'react';
import { Alert, type AlertButton } from 'react-native';

import { DialogContext, type DialogRequest } from '@/context/DialogContext';

function showAlert<Value>(request: DialogRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const cancel = (): void => resolve(null);
    const buttons: AlertButton[] = [
      { text: request.cancelLabel ?? t('common.cancel'), style: 'cancel', onPress: cancel },
      ...request.options.map(({ label, value, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      })),
    ];
    Alert.alert(request.title, request.message, buttons, { cancelable: true, onDismiss: cancel });
  });
}

/** Phones use the system alert, which appears above any sheet. */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  return <DialogContext value={showAlert}>{children}</DialogContext>;
}
