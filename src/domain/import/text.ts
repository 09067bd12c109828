import { foldText } from '../text';

const PUNCTUATION = /[\s!-/:-@[-`{-~\u2010-\u2027]+/g;

/** Returns lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  return foldText(text)
    .split(PUNCTUATION)
    .filter((word) => word !== '');
}

/** Returns a key that is equal for "Service Date", "service_date" and "ServiceDate". */
export function toKeyword(text: string): string {
  return splitWords(text).join('');
}

/** Shortens `text` to at most `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Caches `compute` by its argument. Files repeat the same few texts in thousands of rows. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, compute(text));
    return results.get(text) as Result;
  };
}
