import type { TFunction } from 'i18next';

import { type CalendarDate, countDaysBetween } from '@/domain/dates';
import { findCountdownLimit, type JobDue, listLimits } from '@/domain/due';
import type { DueLimit } from '@/domain/dueLimits';
import type { ServicePoint } from '@/domain/lastDone';
import { getTrackedMeters, type Meter, METER_FIELDS } from '@/domain/odometer';
import type { Intervals } from '@/domain/schedule/types';
import { toDisplayDistance } from '@/domain/units';
import type { Bike } from '@/types/records';

import type { DateStyle, Formatters } from './formatters';

export type JobTextBike = Pick<Bike, 'unit' | 'displayUnit' | 'meterType'>;

export interface JobText {
  /** "9,600 mi" or "12.5 h" */
  formatMeterValue(meter: Meter, value: number): string;
  /** "45 days", "7 months" or "2.5 years" */
  formatDuration(dayCount: number): string;
  /** The distance, hours or time to or past the due point: "420 mi". */
  formatAmount(limit: DueLimit): string;
  /** "in 420 mi", "12 days overdue" or "Due today" */
  formatLimit(limit: DueLimit): string;
  /** The amount of each limit, the nearer one first. */
  listAmounts(due: JobDue): string[];
  /** "in 420 mi / 45 days", "12 days overdue" or "Not sure when last done" */
  formatRemainder(due: JobDue): string;
  /** The nearer limit alone, as a sentence: "Due in 420 mi" or "12 days overdue". */
  formatStatus(due: JobDue): string;
  /** "Every 6,000 mi or 12 months" or "Once, after 600 mi" */
  formatIntervals(job: Intervals & { isRecurring: boolean }): string;
  /** "4,000 mi · Jul 12, 2026", or '' for an empty point. */
  formatPoint(point: ServicePoint): string;
  /** "Next at 15,700 mi or Jun 2028", or '' for a job without limits. */
  formatNextDue(due: JobDue): string;
  /** "Last done at 4,000 mi, Jul 2026", or '' for an empty point. */
  formatLastDone(point: ServicePoint): string;
  /** "around Jun 30", or a month or year for a date that is further away. */
  formatForecast(date: CalendarDate): string;
}

const DAYS_PER_MONTH = 30.44;
const MAXIMUM_EXACT_DAYS = 60;
const MAXIMUM_MONTH_COUNT = 24;
/** Beyond this, a month without its year would be ambiguous. */
const MAXIMUM_DAYS_WITHOUT_YEAR = 300;

export function createJobText(
  t: TFunction,
  formatters: Formatters,
  bike: JobTextBike,
  today: CalendarDate,
): JobText {
  const { formatDate } = formatters;
  const meters = getTrackedMeters(bike);

  function formatMeterValue(meter: Meter, value: number): string {
    return meter === 'hours'
      ? formatters.formatHours(value)
      : formatters.formatDistance(value, bike);
  }

  function formatDuration(dayCount: number): string {
    if (dayCount <= MAXIMUM_EXACT_DAYS) return t('jobs.duration.days', { count: dayCount });
    const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
    if (monthCount <= MAXIMUM_MONTH_COUNT) return t('jobs.duration.months', { count: monthCount });
    const halfYearCount = Math.round(monthCount / 6);
    return t('jobs.duration.years', { value: formatters.formatNumber(halfYearCount / 2, 1) });
  }

  function formatAmount({ kind, remaining }: DueLimit): string {
    const amount = Math.abs(remaining);
    if (kind === 'time') return formatDuration(amount);
    if (kind === 'hours') return formatters.formatHours(amount);
    // A fraction left by unit conversion must not read as "in 0 mi".
    const distance = Math.max(1, toDisplayDistance(amount, bike));
    return formatters.formatDistanceInUnit(distance, bike.displayUnit);
  }

  function formatLimit(limit: DueLimit): string {
    if (limit.remaining === 0) return t(limit.kind === 'time' ? 'jobs.dueToday' : 'jobs.dueNow');
    const amount = formatAmount(limit);
    return t(limit.remaining < 0 ? 'jobs.overdueBy' : 'jobs.remaining', { amount });
  }

  function listAmounts(due: JobDue): string[] {
    const otherLimits = listLimits(due).filter((limit) => limit !== due.nearerLimit);
    return due.nearerLimit ? [due.nearerLimit, ...otherLimits].map(formatAmount) : [];
  }

  function formatRemainder(due: JobDue): string {
    if (due.nearerLimit?.status === 'overdue') return formatLimit(due.nearerLimit);
    if (due.isUnsure) return t('jobs.unsure');
    if (due.nearerLimit === null) return t('jobs.noLimit');
    return t('jobs.remaining', { amount: listAmounts(due).join(t('jobs.amountSeparator')) });
  }

  function formatStatus(due: JobDue): string {
    const limit = findCountdownLimit(due);
    return limit ? t('jobs.dueIn', { amount: formatAmount(limit) }) : formatRemainder(due);
  }

  function formatIntervals(job: Intervals & { isRecurring: boolean }): string {
    const amounts = meters.flatMap((meter) => {
      const interval = job[METER_FIELDS[meter].interval];
      return interval === null ? [] : [formatMeterValue(meter, interval)];
    });
    if (job.monthInterval === 1 && amounts.length === 0 && job.isRecurring) {
      return t('jobs.monthly');
    }
    if (job.monthInterval !== null) {
      amounts.push(t('jobs.duration.months', { count: job.monthInterval }));
    }
    if (amounts.length === 0) return t('jobs.noInterval');
    const amount = amounts.join(t('jobs.alternativeSeparator'));
    return t(job.isRecurring ? 'jobs.every' : 'jobs.once', { amount });
  }

  function listPointParts(
    point: ServicePoint,
    dateStyle: DateStyle = 'monthYear',
  ): { parts: string[]; hasMeterValue: boolean } {
    const values = meters.flatMap((meter) => {
      const value = point[meter];
      return value === null ? [] : [formatMeterValue(meter, value)];
    });
    const dates = point.date === null ? [] : [formatDate(point.date, dateStyle)];
    return { parts: [...values, ...dates], hasMeterValue: values.length > 0 };
  }

  function formatPoint(point: ServicePoint): string {
    return listPointParts(point, 'full').parts.join(' · ');
  }

  function formatNextDue({ distance, hours, time }: JobDue): string {
    const { parts, hasMeterValue } = listPointParts({
      distance: distance?.dueDashValue ?? null,
      hours: hours?.dueDashValue ?? null,
      date: time?.dueDate ?? null,
    });
    if (parts.length === 0) return '';
    const point = parts.join(t('jobs.alternativeSeparator'));
    return t(hasMeterValue ? 'jobs.nextAt' : 'jobs.nextIn', { point });
  }

  function formatLastDone(servicePoint: ServicePoint): string {
    const { parts, hasMeterValue } = listPointParts(servicePoint);
    if (parts.length === 0) return '';
    const point = parts.join(t('jobs.listSeparator'));
    return t(hasMeterValue ? 'jobs.lastDoneAt' : 'jobs.lastDoneIn', { point });
  }

  function formatForecast(date: CalendarDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount <= 0) return t('jobs.forecast.imminent');
    const monthStyle = dayCount <= MAXIMUM_DAYS_WITHOUT_YEAR ? 'month' : 'monthYear';
    const style = dayCount <= MAXIMUM_EXACT_DAYS ? 'monthDay' : monthStyle;
    return t('jobs.forecast.around', { date: formatDate(date, style) });
  }

  return {
    formatMeterValue,
    formatDuration,
    formatAmount,
    formatLimit,
    listAmounts,
    formatRemainder,
    formatStatus,
    formatIntervals,
    formatPoint,
    formatNextDue,
    formatLastDone,
    formatForecast,
  };
}
