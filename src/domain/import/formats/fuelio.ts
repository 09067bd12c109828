import { findHeaderUnit } from '../cells/labels';
import { findColumn, getCell, mapColumns } from '../headers';
import type { SkipReason, SourceRow, SourceTable } from '../types';
import { getPatternOrder, getSectionValue, skipRows, splitSections } from './sections';

/** Category names are localized, but their ids are fixed: service, maintenance and tuning. */
const SERVICE_CATEGORY_IDS = [1, 2, 9];
const FIRST_CUSTOM_CATEGORY_ID = 32;
const UNITS_BY_CODE = ['km', 'mi'] as const;

function createRowClassifier(headers: string[]): (row: SourceRow) => SkipReason | undefined {
  const [templateIndex, incomeIndex, categoryIndex] = ['isTemplate', 'isIncome', 'CostTypeID'].map(
    (name) => findColumn(headers, name),
  );
  return ({ cells }) => {
    if (parseFloat(getCell(cells, templateIndex)) === 1) return 'template';
    if (parseFloat(getCell(cells, incomeIndex)) === 1) return 'income';
    const categoryId = parseFloat(getCell(cells, categoryIndex));
    const isOtherExpense =
      categoryId < FIRST_CUSTOM_CATEGORY_ID && !SERVICE_CATEGORY_IDS.includes(categoryId);
    return isOtherExpense ? 'notService' : undefined;
  };
}

export function readFuelioTable(rows: readonly SourceRow[]): SourceTable | null {
  const sections = splitSections(rows, (cell) => cell.startsWith('##'));
  const [vehicle, fillUps, costs] = ['vehicle', 'log', 'costs'].map((keyword) =>
    sections.find((section) => section.keyword === keyword),
  );
  if (!fillUps && !costs) return null;
  const headers = costs?.headers ?? [];
  const classifyRow = createRowClassifier(headers);
  return {
    format: 'fuelio',
    headers,
    mapping: mapColumns(headers),
    rows: [
      ...skipRows(fillUps, 'fuel'),
      ...(costs?.rows ?? []).map((row) => ({ ...row, skipReason: classifyRow(row) })),
    ],
    unit:
      UNITS_BY_CODE[parseFloat(getSectionValue(vehicle, 'DistUnit'))] ??
      findHeaderUnit(fillUps?.headers.join(' ') ?? '') ??
      undefined,
    dateOrder: getPatternOrder(getSectionValue(vehicle, 'ImportCSVDateFormat')),
  };
}
