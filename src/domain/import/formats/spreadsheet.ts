import { isCheckMark, parseCurrency } from '../cells/labels';
import { isBlankCell, splitNumberCell } from '../cells/numberCells';
import { findColumn, getCell } from '../headers';
import { splitWords, toKeyword } from '../text';
import type { ColumnMapping, ImportField, SourceRow, SourceTable } from '../types';

/** A word that identifies a field in a longer header. The first match decides. */
const HEADER_WORDS: [ImportField, RegExp][] = [
  ['odometer', /\b(odo|odometer|mileage|miles|km|kms)\b/],
  ['cost', /\b(cost|price|total|amount)\b/],
  ['place', /\b(shop|dealer|mechanic|workshop|provider|by)\b/],
  ['notes', /\b(notes?|comments?)\b/],
  ['work', /\b(work|maintenance|services?|repairs?|jobs?|description)\b/],
];

/** These words mark a plan, a difference, a rate or an identifier, as in "Next service miles". */
const UNRELATED_HEADER =
  /\b(next|due|last|since|until|interval|trip|per|running|date|hours|hrs|rate|id|no|number|order)\b/;

const PARTS_HEADER = /^parts?(cost|price|total)?$/;
const LABOR_HEADER = /^labou?r(cost|price|total)?$/;
const TOTAL_HEADER = /^(?!part|labo).*total(?!mile|km|hour)/;
const GENERIC_TYPE = /^(maintenance|service|repair|upgrade|mod|routine|scheduled|other|diy|shop)$/;
const UNCHECKED_CELL = /^(n|no|false)$/i;

function listValues(rows: readonly SourceRow[], columnIndex: number): string[] {
  return rows
    .filter((row) => row.skipReason === undefined)
    .map(({ cells }) => getCell(cells, columnIndex))
    .filter((cell) => !isBlankCell(cell));
}

function listUnusedColumns({ headers, mapping, checklistColumns = [] }: SourceTable): number[] {
  const usedColumns = [...Object.values(mapping), ...checklistColumns];
  return [...headers.keys()].filter((columnIndex) => !usedColumns.includes(columnIndex));
}

function isAmount(cell: string): boolean {
  const label = splitNumberCell(cell)?.label;
  return label !== undefined && (label === '' || parseCurrency(label, 'USD') !== null);
}

function hasTotalColumn({ headers, mapping }: SourceTable): boolean {
  return (
    mapping.cost !== undefined || headers.some((header) => TOTAL_HEADER.test(toKeyword(header)))
  );
}

/** Without a total, the cost is the sum of the parts and labor columns. */
function mapCostParts(table: SourceTable): ColumnMapping {
  const { headers, mapping, rows } = table;
  const keywords = headers.map(toKeyword);
  const findAmountColumn = (header: RegExp) =>
    keywords.findIndex(
      (keyword, index) => header.test(keyword) && listValues(rows, index).some(isAmount),
    );
  const cost = findAmountColumn(PARTS_HEADER);
  const laborCost = findAmountColumn(LABOR_HEADER);
  if (hasTotalColumn(table) || cost === -1 || laborCost === -1) return mapping;
  return { ...mapping, cost, laborCost };
}

function mapByHeaderWords(table: SourceTable): ColumnMapping {
  const mapping = { ...table.mapping };
  const hasTotal = hasTotalColumn(table);
  for (const columnIndex of listUnusedColumns(table)) {
    const phrase = splitWords(getCell(table.headers, columnIndex)).join(' ');
    const [field] = HEADER_WORDS.find(([, word]) => word.test(phrase)) ?? [];
    const isCostPart = field === 'cost' && /\b(parts?|labou?r)\b/.test(phrase) && hasTotal;
    if (field && !UNRELATED_HEADER.test(phrase) && !isCostPart) mapping[field] ??= columnIndex;
  }
  return mapping;
}

/** A "Service type" of "Oil change" is the work, and the description beside it is a note. */
function mapServiceType({ headers, mapping, rows }: SourceTable): ColumnMapping {
  const { type, work, notes } = mapping;
  if (type === undefined || type !== findColumn(headers, 'Service type')) return mapping;
  if (notes !== undefined || work !== findColumn(headers, 'Description')) return mapping;
  const isCategory = listValues(rows, type).some((cell) => GENERIC_TYPE.test(toKeyword(cell)));
  return isCategory ? mapping : { ...mapping, type: undefined, work: type, notes: work };
}

function listChecklistColumns(table: SourceTable): number[] {
  return listUnusedColumns(table).filter((columnIndex) => {
    const values = listValues(table.rows, columnIndex).filter((cell) => !UNCHECKED_CELL.test(cell));
    return values.length > 0 && values.every(isCheckMark);
  });
}

/** Finds the columns of a rider's own spreadsheet that no known header names. */
export function completeSpreadsheet(table: SourceTable): SourceTable {
  // Checklist columns come first, because "Annual service" can be the header of one.
  const result = { ...table, checklistColumns: listChecklistColumns(table) };
  result.mapping = mapCostParts(result);
  result.mapping = mapServiceType(result);
  result.mapping = mapByHeaderWords(result);
  return result;
}
