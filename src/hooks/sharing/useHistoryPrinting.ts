import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { PublicHistory } from '@/domain/sharing/publicHistory';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useToday } from '@/hooks/common/useToday';
import { printService } from '@/services/print/printService';
import { buildServiceBook } from '@/services/print/serviceBook';

export interface HistoryPrinting {
  printHistory(): void;
  isPrinting: boolean;
  /** Null where the print dialog is the only way to a PDF. */
  sharePdf: (() => void) | null;
  isSharingPdf: boolean;
}

/** While the screen is focused, the browser's own Print command also prints the whole `history`. */
export function useHistoryPrinting(history: PublicHistory): HistoryPrinting {
  const { t } = useTranslation();
  const { showError } = useToast();
  const formatters = useFormatters();
  const today = useToday();
  const buildDocument = useCallback(
    () => buildServiceBook(history, formatters, today),
    [history, formatters, today],
  );

  useFocusEffect(useCallback(() => printService.overridePagePrint(buildDocument), [buildDocument]));

  const [printHistory, isPrinting] = useSingleRun(async () => {
    await printService
      .printDocument(buildDocument())
      .catch(() => showError(t('sharing.book.printFailure')));
  });
  const [sharePdf, isSharingPdf] = useSingleRun(async () => {
    await printService
      .sharePdf?.(buildDocument())
      .catch(() => showError(t('sharing.book.pdfFailure'), t('exporting.failure.message')));
  });

  return { printHistory, isPrinting, sharePdf: printService.sharePdf && sharePdf, isSharingPdf };
}
