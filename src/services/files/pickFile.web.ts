import type { PickResult } from './types';

function openFileDialog(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // Safari fires no event on an input that is outside the document.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

/** Opens the browser's picker. A file over `maxByteCount` is not read. Rejects when reading fails. */
export async function pickFile(maxByteCount: number): Promise<PickResult> {
  const file = await openFileDialog();
  if (!file) return { status: 'canceled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
}
