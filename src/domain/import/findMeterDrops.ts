import type { CalendarDate } from '../dates';
import {
  buildMeterTimeline,
  getTrackedMeters,
  type Meter,
  METER_FIELDS,
  type MeterRecord,
  toTotal,
} from '../odometer';
import type { ImportEntry, ImportTarget } from './types';

export interface MeterPoint {
  date: CalendarDate;
  /** What the dash showed, in the bike's storage unit. */
  value: number;
  /** Null for a record that the bike already has. */
  rowNumber: number | null;
}

/** A meter value that is lower than the one before it. */
export interface MeterDrop {
  meter: Meter;
  earlier: MeterPoint;
  later: MeterPoint;
}

/** A new record follows the stored ones of its day. */
const NEW_RECORD_TIMESTAMP = '9999-01-01T00:00:00.000Z';

type TimelineRecord = MeterRecord & { rowNumber?: number };

/** Ignores drops that a meter replacement explains, and drops between two stored records. */
export function findMeterDrops(entries: readonly ImportEntry[], target: ImportTarget): MeterDrop[] {
  const newReadings = entries.flatMap(({ entity, content }) =>
    entity === 'odometerReadings' ? { createdAt: NEW_RECORD_TIMESTAMP, ...content } : [],
  );
  const newRecords = entries.flatMap(({ entity, content, row }): TimelineRecord[] => {
    if (entity === 'repairItems') return [];
    const { date, odometer, engineHours, createdAt = NEW_RECORD_TIMESTAMP } = content;
    return [{ date, odometer, engineHours, createdAt, rowNumber: row.rowNumber }];
  });
  const records: TimelineRecord[] = [...target.readings, ...target.logs, ...newRecords];

  return getTrackedMeters(target.bike).flatMap((meter) => {
    const timeline = buildMeterTimeline(meter, [...target.readings, ...newReadings], []);
    const points = records
      .flatMap((record) => {
        const value = record[METER_FIELDS[meter].value];
        if (value === null) return [];
        const total = toTotal(timeline, value, record);
        return { date: record.date, value, total, rowNumber: record.rowNumber ?? null };
      })
      .sort((first, second) => {
        if (first.date === second.date) return first.total - second.total;
        return first.date < second.date ? -1 : 1;
      });
    return points.flatMap((later, index) => {
      const earlier = points[index - 1];
      if (!earlier || later.total >= earlier.total) return [];
      return earlier.rowNumber === null && later.rowNumber === null
        ? []
        : { meter, earlier, later };
    });
  });
}
