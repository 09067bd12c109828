import { addCalendarDays, addCalendarMonths, type CalendarDate, countDaysBetween } from './dates';
import type { Meter } from './odometer';
import { roundDistance } from './units';

/** Worst first. */
export const DUE_STATUSES = ['overdue', 'due_soon', 'ok'] as const;

export type DueStatus = (typeof DUE_STATUSES)[number];

interface LimitState {
  status: DueStatus;
  /** In the bike's storage unit, hours or days. Negative past the due point. */
  remaining: number;
  /** The used part of the interval, from 0 to 1. */
  progress: number;
  /** `remaining` divided by the due-soon threshold, which makes limits of any kind comparable. */
  relativeRemainder: number;
}

export interface MeterLimit extends LimitState {
  kind: Meter;
  dueTotal: number;
  /** What the current meter shows at the due point. Negative if that was on a replaced meter. */
  dueDashValue: number;
}

export interface TimeLimit extends LimitState {
  kind: 'time';
  dueDate: CalendarDate;
  /** The first date on which this limit is due soon. */
  dueSoonDate: CalendarDate;
}

export type DueLimit = MeterLimit | TimeLimit;

export const STATUS_RANKS: Record<DueStatus, number> = { overdue: 0, due_soon: 1, ok: 2 };

/** Absorbs the rounding error of distances that were converted to the storage unit. */
export const CONVERSION_TOLERANCE = 0.005;

/** The window is at most half the interval, so that a job is never due soon right after a log. */
function getDueSoonWindow(interval: number, threshold: number): number {
  return Math.min(threshold, interval / 2);
}

function getLimitState(remaining: number, interval: number, threshold: number): LimitState {
  const isDueSoon = remaining <= getDueSoonWindow(interval, threshold) + CONVERSION_TOLERANCE;
  return {
    status: remaining <= 0 ? 'overdue' : isDueSoon ? 'due_soon' : 'ok',
    remaining,
    progress: Math.min(1, Math.max(0, 1 - remaining / interval)),
    relativeRemainder: remaining / threshold,
  };
}

export function getMeterLimit(options: {
  meter: Meter;
  interval: number;
  threshold: number;
  startTotal: number;
  currentTotal: number;
  offset: number;
}): MeterLimit {
  const dueTotal = roundDistance(options.startTotal + options.interval);
  const difference = roundDistance(dueTotal - options.currentTotal);
  const remaining = Math.abs(difference) <= CONVERSION_TOLERANCE ? 0 : difference;
  return {
    ...getLimitState(remaining, options.interval, options.threshold),
    kind: options.meter,
    dueTotal,
    dueDashValue: roundDistance(dueTotal - options.offset),
  };
}

export function getTimeLimit(options: {
  monthInterval: number;
  soonDays: number;
  startDate: CalendarDate;
  today: CalendarDate;
}): TimeLimit {
  const dueDate = addCalendarMonths(options.startDate, options.monthInterval);
  const intervalDays = countDaysBetween(options.startDate, dueDate);
  const windowDays = Math.floor(getDueSoonWindow(intervalDays, options.soonDays));
  return {
    ...getLimitState(countDaysBetween(options.today, dueDate), intervalDays, options.soonDays),
    kind: 'time',
    dueDate,
    dueSoonDate: addCalendarDays(dueDate, -windowDays),
  };
}

/** Orders the worse status first, then the smaller relative remainder. */
export function compareLimits(first: DueLimit, second: DueLimit): number {
  return (
    STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
    first.relativeRemainder - second.relativeRemainder
  );
}
