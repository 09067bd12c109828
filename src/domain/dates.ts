import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A `YYYY-MM-DD` date without a time zone. String order is date order. */
export type CalendarDate = string;

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(toLocalDate(text).getTime());
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Clamps the result to the last day of a shorter month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // Both dates parse as midnight UTC, so no daylight saving change falls between them.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function findLatestDate(dates: readonly (CalendarDate | null)[]): CalendarDate | null {
  return dates.reduce(
    (latest, date) => (date !== null && (latest === null || date > latest) ? date : latest),
    null,
  );
}
