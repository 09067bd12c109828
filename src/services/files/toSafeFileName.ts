const FORBIDDEN_CHARACTERS = /[\u0000-\u001f/\\:*?"<>|#%]+/g;

/** File systems allow 255 bytes per name, and a code point takes up to four. */
const MAX_CODE_POINT_COUNT = 60;

/** Makes a name that contains the rider's text valid as one segment of a path or a file URI. */
export function toSafeFileName(fileName: string): string {
  const extension = /\.\w+$/.exec(fileName)?.[0] ?? '';
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(FORBIDDEN_CHARACTERS, '-')
    .replace(/^\.+/, '');
  return [...stem].slice(0, MAX_CODE_POINT_COUNT).join('') + extension;
}
