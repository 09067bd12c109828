import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { toSafeFileName } from './toSafeFileName';
import type { TextFile } from './types';

/** Writes the file to the cache directory and opens the share sheet. Rejects when either fails. */
export async function shareTextFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, toSafeFileName(fileName));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
