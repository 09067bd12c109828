/** Parses stored JSON. Returns null when `text` is missing, malformed or fails `isValid`. */
export function parseJson<Value>(
  text: string | null,
  isValid: (value: Partial<Value>) => boolean,
): Value | null {
  if (text === null) return null;
  try {
    const value = JSON.parse(text);
    return isValid(value) ? value : null;
  } catch {
    return null;
  }
}
