import type { StorageSession } from '@/types/records';

import { addCalendarDays, type CalendarDate, countDaysBetween } from './dates';
import { findCountdownLimit, type JobDue } from './due';
import type { MeterLimit } from './dueLimits';
import { type BikeMeters, type Meter, METER_FIELDS, type MeterRecord, toTotal } from './odometer';
import { findOpenSession, getSessionDates } from './storageStatus';

// All spans are in riding days, which are days outside storage.
const MINIMUM_SPAN_DAYS = 7;
const PREFERRED_SPAN_DAYS = 90;
const MAXIMUM_SPAN_DAYS = 365;
const MAXIMUM_READING_AGE_DAYS = 90;
const MAXIMUM_FORECAST_DAYS = 5 * 365;

export interface ForecastRecords {
  meters: BikeMeters;
  /** Readings and logs, in any order. */
  records: readonly MeterRecord[];
  sessions: readonly StorageSession[];
}

export interface UsageRate {
  /** Distance in the bike's storage unit, or hours, per riding day. */
  perDay: number;
  /** Riding days since the latest reading, whose use is not on record yet. */
  readingAgeDays: number;
}

export type UsageRates = Record<Meter, UsageRate | null>;

interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Returns the finished storage periods, oldest first. */
function listStoragePeriods(sessions: readonly StorageSession[]): DateRange[] {
  return sessions
    .map(getSessionDates)
    .flatMap(({ startDate, endDate }) => (endDate === null ? [] : [{ startDate, endDate }]))
    .sort((first, second) => countDaysBetween(second.startDate, first.startDate));
}

/** Counts the days of a range outside `storagePeriods`, which may overlap each other. */
function countRidingDays({ startDate, endDate }: DateRange, storagePeriods: DateRange[]): number {
  let dayCount = 0;
  let cursorDate = startDate;
  for (const period of storagePeriods) {
    if (period.startDate >= endDate) break;
    if (period.startDate > cursorDate) dayCount += countDaysBetween(cursorDate, period.startDate);
    if (period.endDate > cursorDate) cursorDate = period.endDate;
  }
  return dayCount + Math.max(0, countDaysBetween(cursorDate, endDate));
}

/** Compares the current total with the record whose age is closest to PREFERRED_SPAN_DAYS. */
function estimateUsageRate(
  meter: Meter,
  { meters, records, sessions }: ForecastRecords,
  today: CalendarDate,
): UsageRate | null {
  const timeline = meters[meter];
  const { total, lastReadingDate } = timeline;
  if (total === null || lastReadingDate === null || findOpenSession(sessions)) return null;
  const periods = listStoragePeriods(sessions);
  const readingAgeDays = countRidingDays({ startDate: lastReadingDate, endDate: today }, periods);
  if (readingAgeDays > MAXIMUM_READING_AGE_DAYS) return null;

  // Comparing strings excludes most of a long history before any date is parsed.
  const storedDayCount = periods.reduce(
    (sum, { startDate, endDate }) => sum + Math.max(0, countDaysBetween(startDate, endDate)),
    0,
  );
  const earliestDate = addCalendarDays(lastReadingDate, -MAXIMUM_SPAN_DAYS - storedDayCount);
  const recentRecords = records.filter(({ date }) => date >= earliestDate);

  const samples = recentRecords.flatMap((record) => {
    const dashValue = record[METER_FIELDS[meter].value];
    if (dashValue === null) return [];
    const spanDays = countRidingDays({ startDate: record.date, endDate: lastReadingDate }, periods);
    if (spanDays < MINIMUM_SPAN_DAYS || spanDays > MAXIMUM_SPAN_DAYS) return [];
    const perDay = (total - toTotal(timeline, dashValue, record)) / spanDays;
    return [{ perDay, deviation: Math.abs(spanDays - PREFERRED_SPAN_DAYS) }];
  });
  const [sample] = samples.sort(
    (first, second) => first.deviation - second.deviation || first.perDay - second.perDay,
  );
  return sample && sample.perDay > 0 ? { perDay: sample.perDay, readingAgeDays } : null;
}

/** A meter has no rate during storage, or without two recent records at least a week apart. */
export function estimateUsageRates(records: ForecastRecords, today: CalendarDate): UsageRates {
  return {
    distance: estimateUsageRate('distance', records, today),
    hours: estimateUsageRate('hours', records, today),
  };
}

function countDaysToLimit(limit: MeterLimit | null, rate: UsageRate | null): number {
  if (limit === null || rate === null) return Infinity;
  return Math.max(0, Math.round(limit.remaining / rate.perDay) - rate.readingAgeDays);
}

/**
 * Returns the date on which a meter is expected to make the job due, `today` at the earliest.
 * Returns null when the time limit comes first, or when the job has no reliable countdown.
 */
export function forecastDueDate(
  due: JobDue,
  rates: UsageRates,
  today: CalendarDate,
): CalendarDate | null {
  if (findCountdownLimit(due) === null) return null;
  const dayCount = Math.min(
    countDaysToLimit(due.distance, rates.distance),
    countDaysToLimit(due.hours, rates.hours),
  );
  const isTimeLimitFirst = due.time !== null && due.time.remaining <= dayCount;
  if (isTimeLimitFirst || dayCount > MAXIMUM_FORECAST_DAYS) return null;
  return addCalendarDays(today, dayCount);
}
