import Papa from 'papaparse';

import type { OdometerReading, RepairItem, ServiceLog } from '@/types/records';

/** The records of one bike that the CSV file carries. */
export interface BikeHistory {
  logs: readonly ServiceLog[];
  readings: readonly OdometerReading[];
  repairs: readonly RepairItem[];
}

/** The headers of Tappet's own file, in order. Import reads them, so they are never translated. */
export const CSV_HEADERS = {
  type: 'Type',
  date: 'Date',
  odometer: 'Odometer',
  unit: 'Unit',
  engineHours: 'Engine hours',
  jobs: 'Jobs',
  work: 'Title',
  cost: 'Cost',
  currency: 'Currency',
  shop: 'Shop',
  place: 'Place',
  notes: 'Notes',
  privateNotes: 'Private notes',
  status: 'Status',
  estimate: 'Estimate',
  links: 'Links',
  finalOdometer: 'Replaced odometer read',
  finalEngineHours: 'Replaced hour meter read',
  createdAt: 'Created',
  updatedAt: 'Updated',
  id: 'Tappet ID',
  logId: 'Service ID',
} as const;

export type CsvField = keyof typeof CSV_HEADERS;

/**
 * Text that a spreadsheet would evaluate. Leading apostrophes match too, so that removing the
 * escape always restores the original text.
 */
export const FORMULA_PATTERN = /^['\s]*[=+\-@]|^'*[\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

const LIST_DELIMITER = '; ';

/** Joins values into one cell. A value that contains the delimiter is quoted. */
export function joinList(values: readonly string[]): string {
  return Papa.unparse([values], { delimiter: LIST_DELIMITER });
}

export function splitList(cell: string): string[] {
  const { data } = Papa.parse<string[]>(cell, { delimiter: LIST_DELIMITER, newline: '\n' });
  return data.flat().filter((value) => value !== '');
}
