import { addCalendarDays, type CalendarDate, isCalendarDate } from '../../dates';
import { LIMITS } from '../../limits';
import { toKeyword } from '../text';
import type { DateOrder } from '../types';

/** The date is taken as written. A time zone after the time never moves it. */
const TIME_SUFFIX = /(T|,? )\d{1,2}:\d{2}[\d:.]*( ?[ap]m)?( ?(Z|UTC|[+-][\d:]+))?$/i;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$|^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})\.?$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([^\d\s,./-]{3,})[-/., ]*(\d{4}|\d{2})$/i;
const NAME_THEN_DAY = /^([^\d\s,./-]{3,})[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d{2})$/i;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;

/** Spreadsheets count days from 1899-12-30. These five-digit values span 1954 to 2091. */
const SERIAL_NUMBER = /^([2-6]\d{4})([.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';

/** English, German, French, Spanish, Italian and Portuguese. */
const MONTH_PREFIXES = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

const MAX_DATE_LENGTH = 50;

/** Two-digit years from this value on are in the 1900s. */
const CENTURY_PIVOT = 50;

function findMonth(name: string): string {
  const keyword = toKeyword(name);
  return String(MONTH_PREFIXES.findIndex((prefix) => prefix.test(keyword)) + 1);
}

function buildDate(year = '', month = '', day = ''): CalendarDate | null {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Number(fullYear) >= LIMITS.minimumYear && isCalendarDate(date) ? date : null;
}

function getDateText(cell: string): string {
  if (cell.length > MAX_DATE_LENGTH) return '';
  return cell.normalize('NFKC').replace(TIME_SUFFIX, '').replace(WEEKDAY_PREFIX, '');
}

/** `order` decides only dates such as 03/04/2025, which are valid in both orders. */
export function parseDateCell(cell: string, order: DateOrder | null): CalendarDate | null {
  const text = getDateText(cell);
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return buildDate(...yearFirst.slice(1).filter(Boolean));
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return order === 'monthFirst'
      ? (buildDate(year, first, second) ?? buildDate(year, second, first))
      : (buildDate(year, second, first) ?? buildDate(year, first, second));
  }
  const dayThenName = DAY_THEN_NAME.exec(text);
  if (dayThenName) {
    const [, day, name = '', year] = dayThenName;
    return buildDate(year, findMonth(name), day);
  }
  const nameThenDay = NAME_THEN_DAY.exec(text);
  if (nameThenDay) {
    const [, name = '', day, year] = nameThenDay;
    return buildDate(year, findMonth(name), day);
  }
  const serialNumber = SERIAL_NUMBER.exec(text);
  return serialNumber ? addCalendarDays(SERIAL_EPOCH, Number(serialNumber[1])) : null;
}

/** Excludes serial numbers, which cannot be told from odometer values outside a date column. */
export function looksLikeDate(cell: string): boolean {
  return !SERIAL_NUMBER.test(getDateText(cell)) && parseDateCell(cell, null) !== null;
}

export interface DateOrderEvidence {
  /** Null when no date proves an order, or when dates prove both. */
  order: DateOrder | null;
  /** A date that is valid in both orders and differs between them. */
  ambiguousCell: string | null;
}

export function findDateOrder(cells: readonly string[]): DateOrderEvidence {
  const provenOrders = new Set<DateOrder>();
  let ambiguousCell: string | null = null;
  for (const cell of cells) {
    const [, first = 0, second = 0] = YEAR_LAST.exec(getDateText(cell))?.map(Number) ?? [];
    if (first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31) continue;
    if (first > 12) provenOrders.add('dayFirst');
    else if (second > 12) provenOrders.add('monthFirst');
    else ambiguousCell ??= cell;
  }
  const [order = null] = provenOrders.size === 1 ? provenOrders : [];
  return { order, ambiguousCell };
}
