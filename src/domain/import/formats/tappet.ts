import { CSV_HEADERS, unescapeFormula } from '../../export/csvFormat';
import { findColumn } from '../headers';
import type { ColumnMapping, SourceRow, SourceTable } from '../types';

const IDENTIFYING_HEADERS = [CSV_HEADERS.type, CSV_HEADERS.jobs, CSV_HEADERS.privateNotes];

export function readTappetTable(headers: string[], rows: readonly SourceRow[]): SourceTable | null {
  if (IDENTIFYING_HEADERS.some((name) => findColumn(headers, name) === undefined)) return null;
  const mapping: ColumnMapping = Object.fromEntries(
    Object.entries(CSV_HEADERS).map(([field, name]) => [field, findColumn(headers, name)]),
  );
  return {
    format: 'tappet',
    headers,
    mapping,
    rows: rows.map((row) => ({ ...row, cells: row.cells.map(unescapeFormula) })),
  };
}
