import type { OdometerReading } from '@/types/records';

import type { CalendarDate } from '../dates';
import {
  buildMeterTimeline,
  comparePositions,
  type Meter,
  METER_FIELDS,
  type MeterRecord,
  type TimelinePosition,
} from '../odometer';
import { roundDistance } from '../units';
import { type MeterRecords, UNSAVED_TIMESTAMPS, withEntry } from './meterRecords';
import { METERS } from './meterValues';

export interface Replacement {
  meter: Meter;
  date: CalendarDate;
  /** What the old meter showed last. */
  finalValue: number;
  /** What the new meter showed first. */
  initialValue: number;
}

/** Returns a reading without values. The caller sets at least one. */
export function createReading(id: string, bikeId: string, date: CalendarDate): OdometerReading {
  return {
    id,
    bikeId,
    ...UNSAVED_TIMESTAMPS,
    date,
    odometer: null,
    odometerOffset: 0,
    engineHours: null,
    engineHoursOffset: 0,
  };
}

export function withReplacement(
  reading: OdometerReading,
  { meter, date, finalValue, initialValue }: Replacement,
): OdometerReading {
  const fields = METER_FIELDS[meter];
  const offset = roundDistance(finalValue - initialValue);
  return { ...reading, date, [fields.value]: initialValue, [fields.offset]: offset };
}

/** Returns the replacement that `reading` records, or null for an ordinary reading. */
export function findReplacement(reading: OdometerReading): Replacement | null {
  const meter = METERS.find((candidate) => reading[METER_FIELDS[candidate].offset] !== 0);
  if (!meter) return null;
  const fields = METER_FIELDS[meter];
  const initialValue = reading[fields.value] ?? 0;
  const finalValue = roundDistance(initialValue + reading[fields.offset]);
  return { meter, date: reading.date, finalValue, initialValue };
}

/** Returns what the meter showed last before `position`, or null without an earlier record. */
export function findDashValueBefore(
  { readings, logs }: Pick<MeterRecords, 'readings' | 'logs'>,
  meter: Meter,
  position: TimelinePosition,
): number | null {
  const isEarlier = (record: MeterRecord) => comparePositions(record, position) < 0;
  return buildMeterTimeline(meter, readings.filter(isEarlier), logs.filter(isEarlier)).dashValue;
}

/** Returns the bike's total on `meter` once `reading` is saved. */
export function getTotalWithReading(
  records: MeterRecords,
  reading: OdometerReading,
  meter: Meter,
): number | null {
  const { readings, logs } = withEntry(records, { entity: 'odometerReadings', record: reading });
  return buildMeterTimeline(meter, readings, logs).total;
}
