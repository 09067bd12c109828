import type { CalendarDate } from './dates';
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
  /** Jobs in the order in which the trip reaches them, those that come due by date last. */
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

function countOccurrences({ job }: JobDue, limit: DueLimit, trip: Trip): number {
  if (limit.kind === 'time' || !job.isRecurring) return 1;
  const interval = job[METER_FIELDS[limit.kind].interval] ?? Infinity;
  const usePastLimit = (trip[limit.kind] ?? 0) - limit.remaining + CONVERSION_TOLERANCE;
  return 1 + Math.floor(usePastLimit / interval);
}

function findTripJob(due: JobDue, trip: Trip): TripJob | null {
  const [limit] = listLimits(due)
    .filter((candidate) => isLimitReached(candidate, trip))
    .sort((first, second) => getSortKey(first, trip) - getSortKey(second, trip));
  return limit ? { due, limit, occurrenceCount: countOccurrences(due, limit, trip) } : null;
}

function isDueBeforeTrip(due: JobDue): boolean {
  return due.status === 'overdue' || due.isUnsure;
}

function isLimitChecked(limit: DueLimit, trip: Trip): boolean {
  return trip[limit.kind === 'time' ? 'returnDate' : limit.kind] !== null;
}

export function planTrip(activeJobs: readonly JobDue[], trip: Trip): TripPlan {
  return {
    beforeTrip: activeJobs.filter(isDueBeforeTrip),
    duringTrip: activeJobs
      .filter((due) => !isDueBeforeTrip(due))
      .flatMap((due) => findTripJob(due, trip) ?? [])
      .sort((first, second) => getSortKey(first.limit, trip) - getSortKey(second.limit, trip)),
    hasUncheckedLimits: activeJobs
      .flatMap(listLimits)
      .some((limit) => !isLimitChecked(limit, trip)),
  };
}
