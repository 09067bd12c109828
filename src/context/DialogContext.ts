import { createContext } from 'react';

export interface DialogOption<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** Android shows at most three buttons, and one of them cancels. */
  options: readonly [DialogOption<Value>] | readonly [DialogOption<Value>, DialogOption<Value>];
  cancelLabel?: string;
}

/** Resolves to the chosen option's value, or to null when the rider cancels. */
export type ShowDialog = <Value>(request: DialogRequest<Value>) => Promise<Value | null>;

export const DialogContext = createContext<ShowDialog>(() => {
  throw new Error('DialogContext requires a DialogProvider ancestor');
});
