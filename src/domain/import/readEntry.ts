import { findShopByName } from '../logging/places';
import { CellReader } from './cells/CellReader';
import { parseDateCell } from './cells/dateCells';
import { getCell } from './headers';
import { createJobMatcher } from './jobs/matchJobs';
import { readService, type ServiceContext } from './readService';
import { readTappetEntry } from './readTappetEntry';
import type { ImportSettings } from './settings';
import { memoizeByText, toKeyword } from './text';
import type {
  CellProblem,
  ImportCorrections,
  ImportEntry,
  ImportTarget,
  InvalidRow,
  SkippedRow,
  SkipReason,
  SourceRow,
  SourceTable,
} from './types';

export type RowOutcome = ImportEntry | SkippedRow | InvalidRow;

const TOTAL_LABEL = /^(grand |sub-?)?(totale?s?|sum|summe|gesamt|suma)\b/i;

/** Explains a row without a valid date that is part of the sheet's layout, not a mistake. */
function classifyUndatedRow(
  { cells }: SourceRow,
  { headers }: SourceTable,
  { mapping }: ImportSettings,
): SkipReason | undefined {
  const dateCell = getCell(cells, mapping.date);
  const filledCells = cells.filter(Boolean);
  if (!/\d/.test(dateCell) && filledCells.some((cell) => TOTAL_LABEL.test(cell))) return 'total';
  if (dateCell !== '' && dateCell === getCell(headers, mapping.date)) return 'heading';
  if (filledCells.length > 1) return undefined;
  return getCell(cells, mapping.cost) === '' ? 'heading' : 'total';
}

/** Either problem shifts cells into the wrong columns, so no value of the row can be trusted. */
function findShapeProblem(row: SourceRow, columnCount: number): CellProblem | undefined {
  if (row.hasBrokenQuotes) {
    const value = row.cells.find((cell) => /["\n]/.test(cell)) ?? row.cells.at(-1) ?? '';
    return { code: 'brokenQuotes', columnIndex: row.cells.indexOf(value), value };
  }
  if (row.cells.length <= columnCount) return undefined;
  return { code: 'extraCell', columnIndex: row.cells.length - 1, value: row.cells.at(-1) ?? '' };
}

/** Cells beyond the last header are expected only where the rider has mapped them. */
function countExpectedColumns({ headers }: SourceTable, { mapping }: ImportSettings): number {
  if (headers.length === 0) return Infinity;
  return Math.max(headers.length, ...Object.values(mapping).map((index) => (index ?? 0) + 1));
}

function describesWork(entry: ImportEntry): boolean {
  if (entry.entity !== 'serviceLogs' || entry.sourceId !== null) return true;
  const { title, jobIds, notes, cost } = entry.content;
  return title !== '' || jobIds.length > 0 || notes !== '' || cost !== null;
}

export function createRowReader(
  table: SourceTable,
  settings: ImportSettings,
  corrections: ImportCorrections,
  target: ImportTarget,
): (row: SourceRow) => RowOutcome {
  const getKeyword = memoizeByText(toKeyword);
  const context: ServiceContext = {
    format: table.format,
    jobMatcher: createJobMatcher(target.jobs, corrections.jobIdsByWork),
    findShop: memoizeByText((name) => findShopByName(target.shops, name)),
  };
  const columnCount = countExpectedColumns(table, settings);
  const readEntry = table.format === 'tappet' ? readTappetEntry : readService;

  function isOtherVehicle(reader: CellReader): boolean {
    const vehicle = reader.getCell('vehicle');
    if (settings.vehicle === null || vehicle === '') return false;
    return getKeyword(vehicle) !== getKeyword(settings.vehicle);
  }

  return (row) => {
    const { rowNumber, cells } = row;
    const skipRow = (reason: SkipReason) => ({ rowNumber, reason, cells });
    if (corrections.excludedRowNumbers?.includes(rowNumber)) return skipRow('excluded');
    // An unmatched quote can merge the rows below it into one cell, so it is always reported.
    if (row.skipReason && !row.hasBrokenQuotes) return skipRow(row.skipReason);
    const shapeProblem = findShapeProblem(row, columnCount);
    if (shapeProblem) return { rowNumber, problems: [shapeProblem] };
    const reader = new CellReader(row, settings, target);
    if (isOtherVehicle(reader)) return skipRow('otherVehicle');

    const entry = readEntry(reader, context);
    if (reader.problems.length === 0) return describesWork(entry) ? entry : skipRow('noWork');
    const isUndated = parseDateCell(reader.getCell('date'), settings.dateOrder) === null;
    const layoutReason = isUndated ? classifyUndatedRow(row, table, settings) : undefined;
    return layoutReason ? skipRow(layoutReason) : { rowNumber, problems: reader.problems };
  };
}
