import { type CalendarDate, toLocalDate } from '@/domain/dates';
import type { MeterPoint } from '@/domain/lastDone';
import { type BikeMeters, getTrackedMeters, type Meter } from '@/domain/odometer';
import { roundDistance } from '@/domain/units';
import type { Bike } from '@/types/records';

import { getMeterInterval, pickIntervals } from './intervals';
import type { JobDraft, PlannedJob } from './types';

export type StartingPoint = 'today' | 'schedulePoints' | 'unknown';

/** Where a bike stands when a schedule starts. A meter that it does not track is null. */
export interface ScheduleStart {
  bikeId: string;
  modelYear: number;
  today: CalendarDate;
  /** The date that one-time jobs count their months from. */
  originDate: CalendarDate;
  distance: MeterPoint | null;
  hours: MeterPoint | null;
}

/** A job that has no id until it is saved. */
export type ProposedJob = Omit<JobDraft, 'id' | 'key'> & { key: string };

export function getScheduleStart(
  bike: Pick<Bike, 'id' | 'year' | 'meterType' | 'purchaseDate'>,
  meters: BikeMeters,
  firstReadingDate: CalendarDate,
  today: CalendarDate,
): ScheduleStart {
  function getMeterPoint(meter: Meter): MeterPoint | null {
    const { dashValue, total } = meters[meter];
    if (!getTrackedMeters(bike).includes(meter) || dashValue === null || total === null)
      return null;
    return { dashValue, total };
  }
  return {
    bikeId: bike.id,
    modelYear: bike.year,
    today,
    originDate: bike.purchaseDate ?? firstReadingDate,
    distance: getMeterPoint('distance'),
    hours: getMeterPoint('hours'),
  };
}

export function isUsedBike({ distance, hours }: ScheduleStart): boolean {
  return (distance?.total ?? 0) > 0 || (hours?.total ?? 0) > 0;
}

/** Returns the dash value at the last multiple of `interval`. */
export function getLastSchedulePoint(meter: MeterPoint, interval: number): number {
  const lastPoint = Math.floor(meter.total / interval) * interval;
  return Math.max(0, roundDistance(meter.dashValue - meter.total + lastPoint));
}

function getBaseline(
  job: PlannedJob,
  meter: MeterPoint | null,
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
