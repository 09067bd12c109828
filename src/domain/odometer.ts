import type { Bike, OdometerReading, ServiceLog } from '@/types/records';

import { tracksDistance, tracksHours } from './bikes';
import { type CalendarDate, findLatestDate } from './dates';
import { roundDistance } from './units';

export type Meter = 'distance' | 'hours';

/** The record properties that hold the values of each meter. */
export const METER_FIELDS = {
  distance: {
    value: 'odometer',
    offset: 'odometerOffset',
    interval: 'distanceInterval',
    lastDone: 'lastDoneOdometer',
    baseline: 'baselineOdometer',
  },
  hours: {
    value: 'engineHours',
    offset: 'engineHoursOffset',
    interval: 'hourInterval',
    lastDone: 'lastDoneEngineHours',
    baseline: 'baselineEngineHours',
  },
} as const;

/** Records are ordered by `date`, then by `createdAt`. */
export interface TimelinePosition {
  date: CalendarDate;
  createdAt: string;
}

/** A reading or a log. Its values are what the dash showed. */
export type MeterRecord = Pick<ServiceLog, 'date' | 'createdAt' | 'odometer' | 'engineHours'>;

export type MeterReading = MeterRecord &
  Pick<OdometerReading, 'odometerOffset' | 'engineHoursOffset'>;

export interface MeterReplacement extends TimelinePosition {
  /** The final value of the old meter minus the initial value of the new one. */
  offset: number;
  initialValue: number;
  finalValue: number;
}

export interface MeterTimeline {
  /** Oldest first. */
  replacements: readonly MeterReplacement[];
  /** The sum of the offsets of all replacements. */
  offset: number;
  /** The highest total among the records. Like the values below, null without any record. */
  total: number | null;
  /** What the current meter shows: `total` minus `offset`. */
  dashValue: number | null;
  lowestTotal: number | null;
  /** The latest date of a reading or log that has a value of this meter. */
  lastReadingDate: CalendarDate | null;
}

export type BikeMeters = Record<Meter, MeterTimeline>;

export function getTrackedMeters(bike: Pick<Bike, 'meterType'>): Meter[] {
  const meters: Meter[] = [];
  if (tracksDistance(bike)) meters.push('distance');
  if (tracksHours(bike)) meters.push('hours');
  return meters;
}

export function comparePositions(first: TimelinePosition, second: TimelinePosition): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  // Timestamps may differ in their fraction digits, so string order is not time order.
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

/** Returns the sum of the offsets of the replacements at or before `position`. */
export function getOffsetAt(
  timeline: Pick<MeterTimeline, 'replacements'>,
  position: TimelinePosition,
): number {
  let offset = 0;
  for (const replacement of timeline.replacements) {
    if (comparePositions(replacement, position) <= 0) offset += replacement.offset;
  }
  return offset;
}

/** Converts what the dash showed at `position` to the total across all meters of the bike. */
export function toTotal(
  timeline: Pick<MeterTimeline, 'replacements'>,
  dashValue: number,
  position: TimelinePosition,
): number {
  if (timeline.replacements.length === 0) return dashValue;
  return roundDistance(dashValue + getOffsetAt(timeline, position));
}

function findReplacements(meter: Meter, readings: readonly MeterReading[]): MeterReplacement[] {
  const fields = METER_FIELDS[meter];
  return readings
    .filter((reading) => reading[fields.offset] !== 0)
    .map((reading) => {
      const offset = reading[fields.offset];
      const initialValue = reading[fields.value] ?? 0;
      const finalValue = roundDistance(initialValue + offset);
      return { date: reading.date, createdAt: reading.createdAt, offset, initialValue, finalValue };
    })
    .sort(comparePositions);
}

export function buildMeterTimeline(
  meter: Meter,
  readings: readonly MeterReading[],
  logs: readonly MeterRecord[],
): MeterTimeline {
  const replacements = findReplacements(meter, readings);
  const timeline: MeterTimeline = {
    replacements,
    offset: roundDistance(replacements.reduce((sum, { offset }) => sum + offset, 0)),
    total: null,
    dashValue: null,
    lowestTotal: null,
    lastReadingDate: null,
  };
  const valueField = METER_FIELDS[meter].value;
  for (const record of [...readings, ...logs]) {
    const dashValue = record[valueField];
    if (dashValue === null) continue;
    const total = toTotal(timeline, dashValue, record);
    if (timeline.total === null || total > timeline.total) timeline.total = total;
    if (timeline.lowestTotal === null || total < timeline.lowestTotal) timeline.lowestTotal = total;
    if (timeline.lastReadingDate === null || record.date > timeline.lastReadingDate) {
      timeline.lastReadingDate = record.date;
    }
  }
  if (timeline.total !== null) timeline.dashValue = roundDistance(timeline.total - timeline.offset);
  return timeline;
}

export function buildBikeMeters(
  readings: readonly MeterReading[],
  logs: readonly MeterRecord[],
): BikeMeters {
  return {
    distance: buildMeterTimeline('distance', readings, logs),
    hours: buildMeterTimeline('hours', readings, logs),
  };
}

/** Returns the latest date on which any meter that `bike` tracks was recorded. */
export function getLastReadingDate(
  bike: Pick<Bike, 'meterType'>,
  meters: BikeMeters,
): CalendarDate | null {
  return findLatestDate(getTrackedMeters(bike).map((meter) => meters[meter].lastReadingDate));
}
