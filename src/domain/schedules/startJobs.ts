import { type CalendarDate, toLocalDate } from '@/domain/dates';
import { roundDistance } from '@/domain/units';

import { getMeterInterval, pickIntervals } from './intervals';
import type { JobDraft, PlannedJob } from './types';

export type StartingPoint = 'today' | 'schedulePoints' | 'unknown';

/** A meter's dash value, and its total across replacements. */
export interface MeterValue {
  dashValue: number;
  total: number;
}

/** Where a bike stands when a schedule starts. A meter that it does not track is null. */
export interface ScheduleStart {
  bikeId: string;
  modelYear: number;
  today: CalendarDate;
  /** The date that one-time jobs count from, which precedes any meter replacement. */
  originDate: CalendarDate;
  distance: MeterValue | null;
  hours: MeterValue | null;
}

/** A job that has no id until it is saved. */
export type ProposedJob = Omit<JobDraft, 'id' | 'key'> & { key: string };

export function isUsedBike({ distance, hours }: ScheduleStart): boolean {
  return (distance?.total ?? 0) > 0 || (hours?.total ?? 0) > 0;
}

/** Returns the dash value at the last multiple of `interval`. */
export function getLastSchedulePoint(meter: MeterValue, interval: number): number {
  const lastPoint = Math.floor(meter.total / interval) * interval;
  return Math.max(0, roundDistance(meter.dashValue - meter.total + lastPoint));
}

function getBaseline(
  job: PlannedJob,
  meter: MeterValue | null,
  interval: number | null,
  startingPoint: StartingPoint,
): number | null {
  if (meter === null) return null;
  if (job.occurrence !== 'recurring') return 0;
  return startingPoint === 'schedulePoints' && interval !== null
    ? getLastSchedulePoint(meter, interval)
    : meter.dashValue;
}

/** A point in months alone has passed once no bike of the model year can still be that young. */
function hasPassed(job: PlannedJob, start: ScheduleStart): boolean {
  if (job.occurrence === 'recurring') return false;
  const meterPoint = getMeterInterval(job);
  if (meterPoint === null) {
    const ageInYears = toLocalDate(start.today).getFullYear() - start.modelYear;
    return ageInYears > Math.ceil((job.monthInterval ?? 0) / 12);
  }
  const meter = job.hourInterval === null ? start.distance : start.hours;
  return meter !== null && meter.total > meterPoint;
}

/**
 * Gives each planned job its baseline. An early job whose point has passed is left out. A job that
 * occurs only once is switched off instead, because no recurring job covers its work.
 */
export function startJobs(
  plannedJobs: readonly PlannedJob[],
  start: ScheduleStart,
  startingPoint: StartingPoint,
): ProposedJob[] {
  return plannedJobs
    .filter((job) => job.occurrence !== 'early' || !hasPassed(job, start))
    .map((job) => {
      const isRecurring = job.occurrence === 'recurring';
      return {
        bikeId: start.bikeId,
        key: job.key,
        name: job.name,
        note: job.note,
        groupTag: job.groupTag,
        ...pickIntervals(job),
        active: !hasPassed(job, start),
        custom: false,
        isRecurring,
        isLastDoneUnknown: isRecurring && startingPoint === 'unknown',
        lastDoneDate: null,
        lastDoneOdometer: null,
        lastDoneEngineHours: null,
        baselineDate: isRecurring ? start.today : start.originDate,
        baselineOdometer: getBaseline(job, start.distance, job.distanceInterval, startingPoint),
        baselineEngineHours: getBaseline(job, start.hours, job.hourInterval, startingPoint),
      };
    });
}
