import { findColumn, getCell } from '../headers';
import { toKeyword } from '../text';
import type { DateOrder, SkipReason, SourceRow } from '../types';
import { findLayout, type Layout } from './layout';

/** One of the tables in a file that holds several, each below a row with its name. */
export interface Section extends Layout {
  keyword: string;
}

export function splitSections(
  allRows: readonly SourceRow[],
  isSectionName: (cell: string) => boolean,
): Section[] {
  const groups: { name: string; rows: SourceRow[] }[] = [];
  for (const row of allRows) {
    const [name = '', ...otherCells] = row.cells.filter(Boolean);
    if (otherCells.length < 2 && isSectionName(name)) groups.push({ name, rows: [] });
    else groups.at(-1)?.rows.push(row);
  }
  return groups.map(({ name, rows }) => ({
    keyword: toKeyword(name),
    ...(findLayout(rows) ?? { headers: rows[0]?.cells ?? [], rows: rows.slice(1) }),
  }));
}

/** Returns the value in the first row of the column named `columnName`. */
export function getSectionValue(section: Section | undefined, columnName: string): string {
  if (!section) return '';
  return getCell(section.rows[0]?.cells ?? [], findColumn(section.headers, columnName));
}

export function skipRows(section: Section | undefined, skipReason: SkipReason): SourceRow[] {
  return section?.rows.map((row) => ({ ...row, skipReason })) ?? [];
}

/** Reads the order from a pattern such as "M/d/yyyy". */
export function getPatternOrder(datePattern: string): DateOrder | undefined {
  if (/^d/i.test(datePattern)) return 'dayFirst';
  return /^m/i.test(datePattern) ? 'monthFirst' : undefined;
}
