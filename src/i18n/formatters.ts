import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';

import type { CalendarDate } from '@/domain/dates';
import { type DecimalSeparator, parseDecimal } from '@/domain/numbers';
import { type BikeUnits, toDisplayDistance } from '@/domain/units';
import type { DistanceUnit, Money } from '@/types/records';

const DATE_STYLES = {
  /** May 9, 2027 */
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Sun, May 9, 2027 */
  weekday: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  /** May 9 */
  monthDay: { month: 'short', day: 'numeric' },
  /** May 2027 */
  monthYear: { year: 'numeric', month: 'short' },
  /** May */
  month: { month: 'short' },
  /** M */
  monthInitial: { month: 'narrow' },
  /** 9:30 AM */
  time: { hour: 'numeric', minute: '2-digit' },
  /** Sun, May 9, 9:30 AM */
  dateTime: {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  decimalSeparator: DecimalSeparator;
  formatNumber(value: number, maxDecimalCount?: number): string;
  /** Formats a stored distance in the bike's display unit: "9,600 mi". */
  formatDistance(storedDistance: number, bike: BikeUnits): string;
  formatDistanceInUnit(distance: number, unit: DistanceUnit): string;
  /** "12.5 h" */
  formatHours(hours: number): string;
  formatMoney(money: Money): string;
  getCurrencyDecimalCount(currency: string): number;
  /** Formats a calendar date, or an instant in the device's time zone. */
  formatDate(date: CalendarDate | Date, style?: DateStyle): string;
  /** Formats a number or a decimal string as the initial text of a field. */
  formatInput(value: number | string | null): string;
  /** Parses typed text into a decimal string, or returns null. */
  parseInput(text: string): string | null;
}

/** Constructing an Intl formatter is slow, above all on Hermes, so each is built once. */
function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

/**
 * The instant that has, in UTC, the local date and time of `instant`. After a change of the
 * device's time zone, Hermes' Date and Intl can be in different zones, so Intl only gets UTC.
 */
function shiftToUtc(instant: Date): number {
  return instant.getTime() - instant.getTimezoneOffset() * millisecondsInMinute;
}

function createFormatters(languageTag: string): Formatters {
  // Android appends regional preferences, as in "en-US-u-fw-mon", and a tag allows only one "-u-".
  const locale = languageTag.replace(/-[ux]-.*/, '');
  // Years and months are grouped by the Gregorian calendar, so their labels must use it too.
  const dateLocale = `${locale}-u-ca-gregory`;
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const getMoneyFormat = memoize(
    (currency: string) => new Intl.NumberFormat(locale, { style: 'currency', currency }),
  );
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(dateLocale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );

  const formatNumber = (value: number, maxDecimalCount = 0): string =>
    getNumberFormat(maxDecimalCount).format(value);
  const formatDistanceInUnit = (distance: number, unit: DistanceUnit): string =>
    t(`common.distance.${unit}`, { value: formatNumber(distance) });
  const decimalSeparator = formatNumber(1.5, 1).includes(',') ? ',' : '.';

  return {
    decimalSeparator,
    formatNumber,
    formatDistanceInUnit,
    formatDistance: (storedDistance, bike) =>
      formatDistanceInUnit(toDisplayDistance(storedDistance, bike), bike.displayUnit),
    formatHours: (hours) => t('common.hours', { value: formatNumber(hours, 1) }),
    formatMoney: ({ amount, currency }) => getMoneyFormat(currency).format(Number(amount)),
    getCurrencyDecimalCount: (currency) =>
      getMoneyFormat(currency).resolvedOptions().maximumFractionDigits ?? 2,
    formatDate: (date, style = 'full') =>
      getDateFormat(style).format(typeof date === 'string' ? Date.parse(date) : shiftToUtc(date)),
    formatInput: (value) => (value === null ? '' : String(value).replace('.', decimalSeparator)),
    parseInput: (text) => parseDecimal(text, decimalSeparator),
  };
}

export const getFormatters = memoize(createFormatters);
