import { useCallback } from 'react';

import { useChoice } from './useChoice';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const showDialog = useChoice();
  return useCallback(
    async ({ confirmLabel, isDestructive, ...texts }) => {
      const answer = await showDialog({
        ...texts,
        options: [{ label: confirmLabel, value: true, isDestructive }],
      });
      return answer === true;
    },
    [showDialog],
  );
}
