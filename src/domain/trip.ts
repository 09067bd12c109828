import { differenceInMonths } from 'date-fns/differenceInMonths';

import type { MaintenanceJob } from '@/types/records';

import { addCalendarMonths, type CalendarDate, countDaysBetween, toLocalDate } from './dates';
import { type JobDue, listLimits } from './due';
import { CONVERSION_TOLERANCE, type DueLimit } from './dueLimits';
import { type Meter, METER_FIELDS } from './odometer';

/** The expected use of each meter, with distance in the bike's storage unit. */
export interface Trip extends Record<Meter, number | null> {
  returnDate: CalendarDate | null;
}

export interface TripJob {
  due: JobDue;
  /** The limit that the trip reaches. Of several, a meter is preferred to the date. */
  limit: DueLimit;
  /** How often the job comes due by the end of the trip, if it is done each time. */
  occurrenceCount: number;
}

export interface TripPlan {
  /** Jobs that are overdue already, or that the rider is not sure about. */
  beforeTrip: JobDue[];
  /**
   * Jobs in the order in which the trip reaches them, those that come due by date last. A job of
   * `beforeTrip` is here too if it comes due again.
   */
  duringTrip: TripJob[];
  /** Whether a job has a limit that `trip` gives no value for. */
  hasUncheckedLimits: boolean;
}

function isLimitReached(limit: DueLimit, trip: Trip): boolean {
  if (limit.kind === 'time') return trip.returnDate !== null && limit.dueDate <= trip.returnDate;
  return limit.remaining <= (trip[limit.kind] ?? 0) + CONVERSION_TOLERANCE;
}

/** Returns the part of the trip that precedes a reached meter limit. A date sorts after them all. */
function getSortKey(limit: DueLimit, trip: Trip): number {
  return limit.kind === 'time' ? 1 + limit.remaining : limit.remaining / (trip[limit.kind] ?? 1);
}

/** Counts how often the trip reaches `limit` and each further interval of the job. */
function countOccurrences(job: MaintenanceJob, limit: DueLimit, trip: Trip): number {
  if (!job.isRecurring) return 1;
  if (limit.kind === 'time') {
    const monthCount = differenceInMonths(
      toLocalDate(trip.returnDate ?? limit.dueDate),
      toLocalDate(limit.dueDate),
    );
    return 1 + Math.floor(monthCount / (job.monthInterval ?? Infinity));
  }
  const interval = job[METER_FIELDS[limit.kind].interval] ?? Infinity;
  const usePastLimit = (trip[limit.kind] ?? 0) - limit.remaining + CONVERSION_TOLERANCE;
  return 1 + Math.floor(usePastLimit / interval);
}

function isDueBeforeTrip(due: JobDue): boolean {
  return due.status === 'overdue' || due.isUnsure;
}

/** Returns `limit` as it will be once the job has been done `today`. */
function restartLimit(job: MaintenanceJob, limit: DueLimit, today: CalendarDate): DueLimit {
  if (limit.kind !== 'time') {
    return { ...limit, remaining: job[METER_FIELDS[limit.kind].interval] ?? Infinity };
  }
  const dueDate = addCalendarMonths(today, job.monthInterval ?? 0);
  return { ...limit, dueDate, remaining: countDaysBetween(today, dueDate) };
}

function listLimitsAtDeparture(due: JobDue, today: CalendarDate): DueLimit[] {
  const limits = listLimits(due);
  if (!isDueBeforeTrip(due)) return limits;
  return due.job.isRecurring ? limits.map((limit) => restartLimit(due.job, limit, today)) : [];
}

function findTripJob(due: JobDue, trip: Trip, today: CalendarDate): TripJob | null {
  const reachedLimits = listLimitsAtDeparture(due, today)
    .filter((limit) => isLimitReached(limit, trip))
    .sort((first, second) => getSortKey(first, trip) - getSortKey(second, trip));
  const [limit] = reachedLimits;
  if (limit === undefined) return null;
  const counts = reachedLimits.map((reachedLimit) => countOccurrences(due.job, reachedLimit, trip));
  return { due, limit, occurrenceCount: Math.max(...counts) };
}

function isLimitChecked(limit: DueLimit, trip: Trip): boolean {
  return trip[limit.kind === 'time' ? 'returnDate' : limit.kind] !== null;
}

export function planTrip(activeJobs: readonly JobDue[], trip: Trip, today: CalendarDate): TripPlan {
  return {
    beforeTrip: activeJobs.filter(isDueBeforeTrip),
    duringTrip: activeJobs
      .flatMap((due) => findTripJob(due, trip, today) ?? [])
      .sort((first, second) => getSortKey(first.limit, trip) - getSortKey(second.limit, trip)),
    hasUncheckedLimits: activeJobs
      .flatMap(listLimits)
      .some((limit) => !isLimitChecked(limit, trip)),
  };
}
