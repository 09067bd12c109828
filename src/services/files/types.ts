export type PickResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'canceled' } | { status: 'tooLarge' };

export interface TextFile {
  /** Includes the extension. Characters that a file system forbids are replaced. */
  fileName: string;
  mimeType: string;
  content: string;
}
