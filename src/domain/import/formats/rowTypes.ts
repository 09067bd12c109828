import { getCell } from '../headers';
import { memoizeByText, toKeyword } from '../text';
import type { ColumnMapping, SkipReason, SourceRow } from '../types';

const FUEL_TYPE = /^(fuel|gas|petrol|fillup|fuelup|refuell?ing)$/;
const OTHER_TYPE =
  /^(expense|bought|purchased?|sold|sale|note|trip|accident|insurance|tax|registration|parking|tolls?|fine)$/;

function classifyType(cell: string): SkipReason | undefined {
  const keyword = toKeyword(cell);
  if (FUEL_TYPE.test(keyword)) return 'fuel';
  return OTHER_TYPE.test(keyword) ? 'notService' : undefined;
}

/** Marks the rows whose type, or else whose whole description, is a fill-up or another expense. */
export function skipOtherTypes(rows: readonly SourceRow[], mapping: ColumnMapping): SourceRow[] {
  const getSkipReason = memoizeByText(classifyType);
  const columnIndex = mapping.type ?? mapping.work;
  return rows.map((row) => ({
    ...row,
    skipReason: getSkipReason(getCell(row.cells, columnIndex)),
  }));
}
