import { File } from 'expo-file-system';

import type { PickResult } from './types';

/**
 * Opens the system picker. A file over `maxByteCount` is not read. Rejects when reading fails.
 * There is no type filter, because storage providers disagree on the MIME type of a CSV file.
 */
export async function pickFile(maxByteCount: number): Promise<PickResult> {
  const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (canceled) return { status: 'canceled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', bytes: await file.bytes() };
}
