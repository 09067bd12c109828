import type { MaintenanceJob, ServiceLog } from '@/types/records';

import type { CalendarDate } from './dates';
import {
  type BikeMeters,
  type Meter,
  METER_FIELDS,
  type MeterRecord,
  type TimelinePosition,
  toTotal,
} from './odometer';

export interface MeterPoint {
  /** What the dash showed at the time. */
  dashValue: number;
  total: number;
}

/** The latest date and, separately, the highest totals among a job's logs and typed values. */
export interface LastDone extends Record<Meter, MeterPoint | null> {
  date: CalendarDate | null;
  /** Whether a log lists the job. */
  isLogged: boolean;
}

/** A date and what the dash showed, or will show, on it. */
export interface ServicePoint extends Record<Meter, number | null> {
  date: CalendarDate | null;
}

export type JobLog = MeterRecord & Pick<ServiceLog, 'jobIds'>;

function toMeterPoint(
  meters: BikeMeters,
  meter: Meter,
  dashValue: number | null,
  position: TimelinePosition,
): MeterPoint | null {
  if (dashValue === null) return null;
  return { dashValue, total: toTotal(meters[meter], dashValue, position) };
}

function getHigherPoint(first: MeterPoint | null, second: MeterPoint | null): MeterPoint | null {
  return first === null || (second !== null && second.total > first.total) ? second : first;
}

/** A typed value without a date belongs to the meter that was fitted when the job was added. */
function getTypedLastDone(job: MaintenanceJob, meters: BikeMeters): LastDone {
  const position = { date: job.lastDoneDate ?? job.baselineDate, createdAt: job.createdAt };
  return {
    date: job.lastDoneDate,
    distance: toMeterPoint(meters, 'distance', job.lastDoneOdometer, position),
    hours: toMeterPoint(meters, 'hours', job.lastDoneEngineHours, position),
    isLogged: false,
  };
}

export function toServicePoint({ date, distance, hours }: LastDone): ServicePoint {
  return { date, distance: distance?.dashValue ?? null, hours: hours?.dashValue ?? null };
}

/** Pairs each of `jobs` with its last-done point, in one pass over `logs`. */
export function findLastDone(
  jobs: readonly MaintenanceJob[],
  logs: readonly JobLog[],
  meters: BikeMeters,
): { job: MaintenanceJob; lastDone: LastDone }[] {
  const entries = jobs.map((job) => ({ job, lastDone: getTypedLastDone(job, meters) }));
  const lastDoneByJobId = new Map(entries.map(({ job, lastDone }) => [job.id, lastDone]));
  for (const log of logs) {
    const distance = toMeterPoint(meters, 'distance', log.odometer, log);
    const hours = toMeterPoint(meters, 'hours', log.engineHours, log);
    for (const jobId of log.jobIds) {
      const lastDone = lastDoneByJobId.get(jobId);
      if (!lastDone) continue;
      lastDone.isLogged = true;
      if (lastDone.date === null || log.date > lastDone.date) lastDone.date = log.date;
      lastDone.distance = getHigherPoint(lastDone.distance, distance);
      lastDone.hours = getHigherPoint(lastDone.hours, hours);
    }
  }
  return entries;
}

/**
 * Returns the total that a job counts from while it has no record of `meter`. A job added before
 * the meter's first reading counts from that reading.
 */
export function getBaselineTotal(
  job: MaintenanceJob,
  meter: Meter,
  meters: BikeMeters,
): number | null {
  const position = { date: job.baselineDate, createdAt: job.createdAt };
  const baseline = toMeterPoint(meters, meter, job[METER_FIELDS[meter].baseline], position);
  return baseline?.total ?? meters[meter].lowestTotal;
}
