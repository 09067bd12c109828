import { looksLikeDate } from '../cells/dateCells';
import { isHourUnit, parseCurrency, parseUnit } from '../cells/labels';
import { mapColumns } from '../headers';
import { MAX_PREAMBLE_ROW_COUNT } from '../readRows';
import type { SourceRow } from '../types';

export interface Layout {
  headers: string[];
  rows: SourceRow[];
}

function isUnitRow({ cells }: SourceRow): boolean {
  const labels = cells.map((cell) => cell.replace(/[()[\]]/g, ''));
  return (
    !labels.some((label) => /\d/.test(label)) &&
    labels.some((label) => parseUnit(label) || isHourUnit(label) || parseCurrency(label, ''))
  );
}

/** A row of units directly below the headers becomes part of them, as in "Odometer (km)". */
function splitAtHeader(rows: SourceRow[], headerIndex: number): Layout {
  const headers = rows[headerIndex]?.cells ?? [];
  const nextRow = rows[headerIndex + 1];
  if (!nextRow || !isUnitRow(nextRow)) return { headers, rows: rows.slice(headerIndex + 1) };
  return {
    headers: headers.map((header, index) =>
      nextRow.cells[index] ? `${header} (${nextRow.cells[index]})` : header,
    ),
    rows: rows.slice(headerIndex + 2),
  };
}

/** The header is the row that names the most fields, or else the row above the first date. */
export function findLayout(rows: SourceRow[]): Layout | null {
  const preamble = rows.slice(0, MAX_PREAMBLE_ROW_COUNT);
  const fieldCounts = preamble.map(({ cells }) =>
    cells.some(looksLikeDate) ? 0 : Object.keys(mapColumns(cells)).length,
  );
  const maxFieldCount = Math.max(...fieldCounts);
  if (maxFieldCount >= 2) return splitAtHeader(rows, fieldCounts.indexOf(maxFieldCount));

  const dataIndex = preamble.findIndex(
    ({ cells }) => cells.length > 1 && cells.some(looksLikeDate),
  );
  if (dataIndex === -1) return null;
  if ((rows[dataIndex - 1]?.cells.length ?? 0) > 1) return splitAtHeader(rows, dataIndex - 1);
  return { headers: [], rows: rows.slice(dataIndex) };
}
