import Papa from 'papaparse';

import { LIMITS } from '../limits';
import { looksLikeDate } from './cells/dateCells';
import { isKnownHeader } from './headers';
import type { FileProblem, SourceRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 4_000;

/** Titles and headers do not count against the row limit. They are within this many rows. */
export const MAX_PREAMBLE_ROW_COUNT = 100;

/** The widest supported export has a few dozen columns. */
const MAX_COLUMN_COUNT = 200;

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Papa Parse opens a quoted cell only when the quote directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  // An unbounded repetition of the group overflows the stack on a file full of quotes.
  const escapedQuotes = `(?:""[^"]*){0,${LIMITS.noteLength}}`;
  const quotedCell = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*${escapedQuotes}")`, 'g');
  return text.replace(quotedCell, '$1$2');
}

/** Returns the rows that are not empty, and stops after `maxRowCount` of them. */
function parseRows(text: string, delimiter: string, maxRowCount: number): SourceRow[] {
  const rows: SourceRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const cells = data.map((cell) => cell.trim());
      while (cells.at(-1) === '') cells.pop();
      if (cells.length > 0) rows.push({ rowNumber, cells, hasBrokenQuotes: errors.length > 0 });
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return rows;
}

/**
 * Chooses the delimiter that yields the most headers and dates. Papa Parse's own guess counts
 * cells per row, which title rows, sections and decimal commas mislead.
 */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(
    (delimiter) =>
      parseRows(sample, delimiter, MAX_PREAMBLE_ROW_COUNT)
        .flatMap((row) => (row.cells.length > 1 ? row.cells : []))
        .filter((cell) => isKnownHeader(cell) || looksLikeDate(cell)).length,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readRows(bytes: Uint8Array): SourceRow[] | FileProblem {
  const decodedText = decodeUtf8(bytes);
  // NUL is valid UTF-8, but only binary and UTF-16 files contain it.
  if (decodedText === null || decodedText.includes('\0')) return 'notUtf8';
  const text = decodedText.replace(/\r\n?/g, '\n').normalize('NFC');
  const maxRowCount = LIMITS.importRowCount + MAX_PREAMBLE_ROW_COUNT + 1;
  const rows = parseRows(text, chooseDelimiter(text), maxRowCount);
  if (rows.length === 0) return 'empty';
  if (rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT)) return 'notServiceHistory';
  return rows.length === maxRowCount ? 'tooManyRows' : rows;
}
