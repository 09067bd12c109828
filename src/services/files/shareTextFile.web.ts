import { toSafeFileName } from './toSafeFileName';
import type { TextFile } from './types';

/** The browser reads the object URL after the click, with no event for the end of the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads the file. */
export async function shareTextFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: `${mimeType};charset=utf-8` }));
  link.download = toSafeFileName(fileName);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
