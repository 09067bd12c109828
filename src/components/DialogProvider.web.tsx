import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogContext, type DialogRequest } from '@/context/DialogContext';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface DialogProps<Value> {
  request: DialogRequest<Value>;
  onAnswer(value: Value | null): void;
}

function Dialog<Value>({ request, onAnswer }: DialogProps<Value>): ReactElement {
  const { t } = useTranslation();
  const cancel = (): void => onAnswer(null);
  const buttons = (
    <>
      {request.options.map(({ label, value, isDestructive }, index) => {
        const variant = index === 0 ? 'primary' : 'secondary';
        return (
          <Button
            key={label}
            label={label}
            variant={isDestructive ? 'danger' : variant}
            onPress={() => onAnswer(value)}
          />
        );
      })}
      <Button variant="text" label={request.cancelLabel ?? t('common.cancel')} onPress={cancel} />
    </>
  );
  return (
    <Sheet title={request.title} onClose={cancel} footer={buttons}>
      {!!request.message && <Text tone="neutral">{request.message}</Text>}
    </Sheet>
  );
}

/** `Alert` does nothing in a browser, so questions appear in a sheet. */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const showDialog = useCallback(
    <Value,>(request: DialogRequest<Value>) =>
      new Promise<Value | null>((resolve) => {
        function handleAnswer(value: Value | null): void {
          setDialog(null);
          resolve(value);
        }
        setDialog(<Dialog request={request} onAnswer={handleAnswer} />);
      }),
    [],
  );
  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog}
    </DialogContext>
  );
}
