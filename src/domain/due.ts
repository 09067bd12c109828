import type { Bike, MaintenanceJob, ReminderPrefs } from '@/types/records';

import type { CalendarDate } from './dates';
import {
  compareLimits,
  type DueLimit,
  type DueStatus,
  getMeterLimit,
  getTimeLimit,
  type MeterLimit,
  STATUS_RANKS,
  type TimeLimit,
} from './dueLimits';
import { findLastDone, getBaselineTotal, type JobLog, type LastDone } from './lastDone';
import {
  type BikeMeters,
  buildBikeMeters,
  getTrackedMeters,
  type Meter,
  METER_FIELDS,
  type MeterReading,
} from './odometer';
import { convertDistance } from './units';

// server/internal/due implements the same rule. Both are tested with testdata/due-cases.json.

export type DueThresholds = Pick<ReminderPrefs, 'soonDistance' | 'soonDistanceUnit' | 'soonDays'>;

export interface BikeRecords {
  bike: Pick<Bike, 'unit' | 'meterType'>;
  jobs: readonly MaintenanceJob[];
  readings: readonly MeterReading[];
  logs: readonly JobLog[];
}

export interface DueContext {
  bike: BikeRecords['bike'];
  meters: BikeMeters;
  thresholds: DueThresholds;
  today: CalendarDate;
}

export interface JobDue {
  job: MaintenanceJob;
  status: DueStatus;
  /** Null without an interval, and for a meter that the bike does not track or never recorded. */
  distance: MeterLimit | null;
  hours: MeterLimit | null;
  time: TimeLimit | null;
  nearerLimit: DueLimit | null;
  lastDone: LastDone;
  /** False while the job counts only from its baseline. */
  hasRecord: boolean;
  /** The rider is not sure when the job was last done, and has not recorded it since. */
  isUnsure: boolean;
  /** A one-time job that has been done. */
  isCompleted: boolean;
}

export type DueCounts = Record<DueStatus, number>;

export interface BikeDue {
  meters: BikeMeters;
  /** The jobs on the Due list, most urgent first. */
  activeJobs: JobDue[];
  /** Deactivated jobs and completed one-time jobs. */
  inactiveJobs: JobDue[];
  /** The number of `activeJobs` in each status. */
  counts: DueCounts;
}

/** An hour limit is due soon within a fifth of its interval. */
const HOUR_THRESHOLD_DIVISOR = 5;

function findMeterLimit(
  meter: Meter,
  job: MaintenanceJob,
  lastDone: LastDone,
  { bike, meters, thresholds }: DueContext,
): MeterLimit | null {
  const interval = job[METER_FIELDS[meter].interval];
  if (interval === null || !getTrackedMeters(bike).includes(meter)) return null;
  const { total: currentTotal, offset } = meters[meter];
  const startTotal = lastDone[meter]?.total ?? getBaselineTotal(job, meter, meters);
  if (currentTotal === null || startTotal === null) return null;
  const threshold =
    meter === 'hours'
      ? interval / HOUR_THRESHOLD_DIVISOR
      : convertDistance(thresholds.soonDistance, thresholds.soonDistanceUnit, bike.unit);
  return getMeterLimit({ meter, interval, threshold, startTotal, currentTotal, offset });
}

function findTimeLimit(
  { monthInterval, baselineDate }: MaintenanceJob,
  lastDone: LastDone,
  { thresholds, today }: DueContext,
): TimeLimit | null {
  if (monthInterval === null) return null;
  const startDate = lastDone.date ?? baselineDate;
  return getTimeLimit({ monthInterval, soonDays: thresholds.soonDays, startDate, today });
}

/** Returns the limits that apply, in the order distance, hours, time. */
export function listLimits(due: Pick<JobDue, 'distance' | 'hours' | 'time'>): DueLimit[] {
  return [due.distance, due.hours, due.time].filter((limit) => limit !== null);
}

export function getJobDue(job: MaintenanceJob, lastDone: LastDone, context: DueContext): JobDue {
  const distance = findMeterLimit('distance', job, lastDone, context);
  const hours = findMeterLimit('hours', job, lastDone, context);
  const time = findTimeLimit(job, lastDone, context);
  const nearerLimit = listLimits({ distance, hours, time }).sort(compareLimits)[0] ?? null;
  const hasRecord = lastDone.date !== null || lastDone.distance !== null || lastDone.hours !== null;
  const isUnsure = job.isLastDoneUnknown && !hasRecord;
  const limitStatus = nearerLimit?.status ?? 'ok';
  const status = isUnsure && limitStatus === 'ok' ? 'due_soon' : limitStatus;
  const isCompleted = !job.isRecurring && hasRecord;
  return {
    job,
    status,
    distance,
    hours,
    time,
    nearerLimit,
    lastDone,
    hasRecord,
    isUnsure,
    isCompleted,
  };
}

/** Deactivated jobs and completed one-time jobs are not on the Due list. */
export function isListed(due: JobDue): boolean {
  return due.job.active && !due.isCompleted;
}

/** Returns the nearer limit while it lies ahead and counts from a point that the rider trusts. */
export function findCountdownLimit(due: JobDue): DueLimit | null {
  return due.status === 'overdue' || due.isUnsure ? null : due.nearerLimit;
}

/** Orders the most urgent job first. Equally urgent jobs keep the order of their schedule. */
export function compareJobDues(first: JobDue, second: JobDue): number {
  return (
    STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
    (first.nearerLimit?.relativeRemainder ?? Number.MAX_VALUE) -
      (second.nearerLimit?.relativeRemainder ?? Number.MAX_VALUE) ||
    Date.parse(first.job.createdAt) - Date.parse(second.job.createdAt)
  );
}

export function countStatuses(jobDues: readonly JobDue[]): DueCounts {
  const counts = { overdue: 0, due_soon: 0, ok: 0 };
  for (const { status } of jobDues) counts[status] += 1;
  return counts;
}

export function getBikeDue(
  { bike, jobs, readings, logs }: BikeRecords,
  thresholds: DueThresholds,
  today: CalendarDate,
): BikeDue {
  const meters = buildBikeMeters(readings, logs);
  const context = { bike, meters, thresholds, today };
  const jobDues = findLastDone(jobs, logs, meters).map(({ job, lastDone }) =>
    getJobDue(job, lastDone, context),
  );
  const activeJobs = jobDues.filter(isListed);
  const inactiveJobs = jobDues.filter((due) => !isListed(due));
  activeJobs.sort(compareJobDues);
  return { meters, activeJobs, inactiveJobs, counts: countStatuses(activeJobs) };
}
