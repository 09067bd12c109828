import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// jest-expo backs expo-file-system with an in-memory file system, so the real services run.

/** Makes the next system picker return a file with `content`. */
export function supplyPickedFile(content: string | Uint8Array) {
  const file = new File(Paths.document, 'picked.csv');
  file.create({ overwrite: true });
  file.write(content);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: false, result: file });
}

/** Returns the file most recently passed to the share sheet. Throws when there is none. */
export function readSharedFile() {
  const lastCall = jest.mocked(shareAsync).mock.lastCall;
  if (!lastCall) throw new Error('shareAsync has not been called.');
  const [uri, options] = lastCall;
  const file = new File(uri);
  return {
    fileName: file.name,
    mimeType: options?.mimeType,
    content: Buffer.from(file.bytesSync()).toString('utf8'),
  };
}
