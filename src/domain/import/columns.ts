import type { Bike } from '@/types/records';

import { tracksDistance, tracksHours } from '../bikes';
import { getCell } from './headers';
import type { ColumnMapping, ImportField, SourceTable } from './types';

const EDITABLE_FIELDS = [
  'date',
  'work',
  'odometer',
  'engineHours',
  'cost',
  'laborCost',
  'place',
  'notes',
  'unit',
  'currency',
  'vehicle',
] as const;

export type EditableField = (typeof EDITABLE_FIELDS)[number];

export interface SourceColumn {
  columnIndex: number;
  /** The first value in the column. */
  example: string;
}

export function listEditableFields(bike: Bike, { format }: SourceTable): EditableField[] {
  return EDITABLE_FIELDS.filter((field) => {
    if (field === 'laborCost') return format === 'spreadsheet';
    if (field === 'engineHours') return tracksHours(bike);
    return field === 'odometer' || field === 'unit' ? tracksDistance(bike) : true;
  });
}

/** Returns the columns that hold a value. */
export function listColumns(table: SourceTable): SourceColumn[] {
  const rows = table.rows.filter((row) => row.skipReason === undefined);
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const row = rows.find(({ cells }) => cells[columnIndex]);
    return { columnIndex, example: getCell(row?.cells ?? [], columnIndex) };
  }).filter(({ example }) => example !== '');
}

/** Gives the column to `field`, and takes it from the field that had it. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | undefined,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), [field]: columnIndex };
}
