import { type BikeMeters, comparePositions, type Meter, type MeterRecord } from '../odometer';
import { getRecordTotal } from '../readings/meterRecords';

/**
 * Orders logs or readings by date, then by total distance, then by total hours, newest first.
 * On one date, a record without a meter value comes last.
 */
export function sortNewestFirst<Item extends MeterRecord>(
  records: readonly Item[],
  meters: BikeMeters,
): Item[] {
  const compareTotals = (first: Item, second: Item, meter: Meter) =>
    (getRecordTotal(first, meter, meters) ?? -1) - (getRecordTotal(second, meter, meters) ?? -1);
  return [...records].sort((first, second) =>
    first.date === second.date
      ? compareTotals(second, first, 'distance') ||
        compareTotals(second, first, 'hours') ||
        comparePositions(second, first)
      : comparePositions(second, first),
  );
}

export interface YearSection<Item> {
  year: string;
  data: Item[];
}

/** Splits `records`, which are sorted by date, into one section per year. */
export function groupByYear<Item extends { date: string }>(
  records: readonly Item[],
): YearSection<Item>[] {
  const sections: YearSection<Item>[] = [];
  for (const record of records) {
    const year = record.date.slice(0, 4);
    const lastSection = sections[sections.length - 1];
    if (lastSection?.year === year) lastSection.data.push(record);
    else sections.push({ year, data: [record] });
  }
  return sections;
}
