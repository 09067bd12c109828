import { mapColumns } from '../headers';
import type { SourceRow, SourceTable } from '../types';
import { skipOtherTypes } from './rowTypes';
import { getPatternOrder, getSectionValue, skipRows, splitSections } from './sections';

const SECTION_NAME = /^(metadata|vehicles|(event|service|expense|fill-?up|trip) records)$/i;

export function readACarTable(rows: readonly SourceRow[]): SourceTable | null {
  const sections = splitSections(rows, (cell) => SECTION_NAME.test(cell));
  const [metadata, fillUps, expenses, events, services] = [
    'metadata',
    'filluprecords',
    'expenserecords',
    'eventrecords',
    'servicerecords',
  ].map((keyword) => sections.find((section) => section.keyword === keyword));
  // A spreadsheet may be titled "Service Records" too, so that name alone is not enough.
  if (!events && !(metadata && (services ?? fillUps))) return null;
  const { headers = [], rows: eventRows = [] } = events ?? services ?? {};
  const mapping = mapColumns(headers);
  return {
    format: 'aCar',
    headers,
    mapping,
    rows: [
      ...skipRows(fillUps, 'fuel'),
      ...skipRows(expenses, 'notService'),
      ...skipOtherTypes(eventRows, mapping),
    ],
    dateOrder: getPatternOrder(getSectionValue(metadata, 'Date Format')),
  };
}
