import { looksLikeDate } from '../cells/dateCells';
import { findColumn, mapColumns } from '../headers';
import { MAX_PREAMBLE_ROW_COUNT } from '../readRows';
import { toKeyword } from '../text';
import type { FileProblem, ImportFormat, SourceRow, SourceTable } from '../types';
import { findLayout } from './layout';
import { skipOtherTypes } from './rowTypes';
import { completeSpreadsheet } from './spreadsheet';
import { readTappetTable } from './tappet';

const FUEL_HEADER = /^(fuelupdate|fuelconsumed|isfilltofull|gallons|litres|liters|mpg)$/;

function findDateColumn(rows: readonly SourceRow[]): number | undefined {
  return rows
    .slice(0, MAX_PREAMBLE_ROW_COUNT)
    .map(({ cells }) => cells.findIndex(looksLikeDate))
    .find((columnIndex) => columnIndex !== -1);
}

function identifyFormat(headers: readonly string[]): ImportFormat {
  const hasColumn = (name: string) => findColumn(headers, name) !== undefined;
  if (hasColumn('sub_service_types')) return 'fuelly';
  const isLubeLogger = ['Date', 'Description', 'Cost', 'Notes', 'Odometer', 'Tags'].every(
    hasColumn,
  );
  return isLubeLogger ? 'lubeLogger' : 'spreadsheet';
}

/** Reads the formats that hold one table: Tappet, LubeLogger, Fuelly and any spreadsheet. */
export function readSingleTable(allRows: SourceRow[]): SourceTable | FileProblem {
  const layout = findLayout(allRows);
  if (!layout) return 'notServiceHistory';
  const { headers, rows } = layout;
  const tappetTable = readTappetTable(headers, rows);
  if (tappetTable) return tappetTable;

  const mapping = mapColumns(headers);
  const keywords = headers.map(toKeyword);
  if (mapping.work === undefined && keywords.some((keyword) => FUEL_HEADER.test(keyword))) {
    return 'fuelLog';
  }
  mapping.date ??= findDateColumn(rows);
  const isBankStatement = keywords.includes('balance') && mapping.odometer === undefined;
  if (mapping.date === undefined || isBankStatement) return 'notServiceHistory';
  const format = identifyFormat(headers);
  const table = { format, headers, mapping, rows: skipOtherTypes(rows, mapping) };
  return format === 'spreadsheet' ? completeSpreadsheet(table) : table;
}
