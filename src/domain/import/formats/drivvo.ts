import { mapColumns } from '../headers';
import type { ColumnMapping, SourceRow, SourceTable } from '../types';
import { skipRows, splitSections } from './sections';

const SERVICE_SECTION = /^servi(ce|co|cio|zio)s?$/;
const FUEL_SECTION = /^(refuell?ing|r?e?abastecimi?ento)$/;

/** Headers are localized, but the positions are fixed. Newer files have the notes at index 7. */
function mapServiceColumns(headers: readonly string[]): ColumnMapping {
  const mapping = mapColumns(headers);
  const { odometer, date, cost, work, place } = mapping;
  if (![odometer, date, cost, work, place].includes(undefined)) return mapping;
  return { odometer: 0, date: 1, cost: 2, work: 3, place: 4, notes: headers.length > 7 ? 7 : 5 };
}

export function readDrivvoTable(rows: readonly SourceRow[]): SourceTable | null {
  const sections = splitSections(rows, (cell) => cell.startsWith('##'));
  const services = sections.find(({ keyword }) => SERVICE_SECTION.test(keyword));
  const fillUps = sections.find(({ keyword }) => FUEL_SECTION.test(keyword));
  if (!services && !fillUps) return null;
  const headers = services?.headers ?? [];
  return {
    format: 'drivvo',
    headers,
    mapping: mapServiceColumns(headers),
    rows: sections.flatMap((section) => {
      if (section === services) return section.rows;
      return skipRows(section, section === fillUps ? 'fuel' : 'notService');
    }),
  };
}
