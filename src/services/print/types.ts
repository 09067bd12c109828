export interface PrintDocument {
  /** Plain text. It also names the PDF. */
  title: string;
  /** An HTML fragment whose styles apply only to itself, so that it can be put in any page. */
  body: string;
}

export interface PrintService {
  /** Opens the system's print dialog. Closing the dialog is not an error. */
  printDocument(document: PrintDocument): Promise<void>;
  /** Null where the print dialog is the only way to a PDF. */
  sharePdf: ((document: PrintDocument) => Promise<void>) | null;
  /** Makes the browser's own Print command print `getDocument()`. Returns the undo function. */
  overridePagePrint(getDocument: () => PrintDocument): () => void;
}
