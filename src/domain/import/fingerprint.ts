import { LIMITS } from '../limits';

const FINGERPRINT_LENGTH = 11;
const FINGERPRINT_SEPARATOR = ' ';

/** How many row fingerprints fit in a log's `importFingerprint`. */
export const MAX_FINGERPRINT_COUNT = Math.floor(LIMITS.nameLength / (FINGERPRINT_LENGTH + 1));

/**
 * Returns a 53-bit hash made of two FNV-1a variants. Stored logs hold these values, so a change
 * here makes earlier imports unrecognizable. expo-crypto's digests cost one native call each.
 */
export function createFingerprint(values: readonly (string | number | null)[]): string {
  const text = JSON.stringify(values);
  let low = 0x811c9dc5;
  let high = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    low = Math.imul(low ^ text.charCodeAt(index), 0x01000193);
    high = Math.imul(high ^ text.charCodeAt(index), 0x5bd1e995);
  }
  return ((high >>> 11) * 2 ** 32 + (low >>> 0)).toString(36);
}

export function joinFingerprints(fingerprints: readonly string[]): string {
  return fingerprints.join(FINGERPRINT_SEPARATOR);
}

export function splitFingerprints(importFingerprint: string | null): string[] {
  return importFingerprint?.split(FINGERPRINT_SEPARATOR) ?? [];
}
