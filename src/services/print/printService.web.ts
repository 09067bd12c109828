import { buildHtmlPage, PAGE_RULE } from './htmlPage';
import type { PrintService } from './types';

const FRAME_ID = 'print-frame';
const CONTENT_ID = 'print-content';

/** The app fills one window and scrolls inside it, so it would print as one clipped page. */
const PAGE_OVERRIDE_STYLE = `<style>
  #${CONTENT_ID} { display: none; }
  @media print {
    html, body { height: auto; overflow: visible; background: #fff; color-scheme: light; }
    body > * { display: none !important; }
    #${CONTENT_ID} { display: block !important; }
  }
  ${PAGE_RULE}
</style>`;

export const printService: PrintService = {
  async printDocument(printedDocument) {
    // The frame stays until the next print, since print() returns early in mobile browsers.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = buildHtmlPage(printedDocument, PAGE_RULE);
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
  sharePdf: null,
  overridePagePrint(getDocument) {
    const content = document.createElement('div');
    content.id = CONTENT_ID;

    function insertContent(): void {
      content.innerHTML = PAGE_OVERRIDE_STYLE + getDocument().body;
      document.body.append(content);
    }

    window.addEventListener('beforeprint', insertContent);
    return () => {
      window.removeEventListener('beforeprint', insertContent);
      content.remove();
    };
  },
};
