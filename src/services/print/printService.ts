import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { toSafeFileName } from '../files/toSafeFileName';
import { buildHtmlPage, PAGE_MARGIN_POINTS, PAGE_RULE } from './htmlPage';
import type { PrintDocument, PrintService } from './types';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO'];
const LETTER_POINTS = { width: 612, height: 792 };
const A4_POINTS = { width: 595, height: 842 };

/** iOS rejects with this code when the print dialog is closed without printing. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

function buildPrintOptions(document: PrintDocument): FilePrintOptions {
  const isLetter = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '');
  const paperSize = isLetter ? LETTER_POINTS : A4_POINTS;
  // expo-print applies `margins` only on iOS. Android takes its margins from the @page rule.
  if (Platform.OS !== 'ios') return { ...paperSize, html: buildHtmlPage(document, PAGE_RULE) };
  const margin = PAGE_MARGIN_POINTS;
  return {
    ...paperSize,
    html: buildHtmlPage(document, ''),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export const printService: PrintService = {
  async printDocument(document) {
    try {
      await printAsync(buildPrintOptions(document));
    } catch (error) {
      if ((error as { code?: string }).code !== PRINT_CANCELED_CODE) throw error;
    }
  },
  async sharePdf(document) {
    const { uri } = await printToFileAsync(buildPrintOptions(document));
    // expo-print gives the file a random name, which the recipient would see.
    const namedFile = new File(Paths.cache, toSafeFileName(`${document.title}.pdf`));
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  overridePagePrint: () => () => undefined,
};
