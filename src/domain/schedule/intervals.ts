import { tracksDistance, tracksHours } from '@/domain/bikes';
import { getTrackedMeters, METER_FIELDS } from '@/domain/odometer';
import { convertDistance } from '@/domain/units';
import type { DistanceUnit } from '@/types/records';

import type { MeterSetup, Intervals, ScheduleTemplate, TemplateJob } from './types';

type Figures = Pick<
  TemplateJob,
  'intervalMiles' | 'intervalKilometers' | 'intervalMonths' | 'intervalHours'
>;

/** Prefers the manual's own figure for `unit`, because manuals round the two independently. */
function selectDistance(figures: Figures, unit: DistanceUnit): number | null {
  const byUnit = { mi: figures.intervalMiles, km: figures.intervalKilometers };
  const otherUnit = unit === 'mi' ? 'km' : 'mi';
  const otherFigure = byUnit[otherUnit];
  return (
    byUnit[unit] ??
    (otherFigure === undefined ? null : convertDistance(otherFigure, otherUnit, unit))
  );
}

/** Returns the intervals that the bike's meters and the calendar can measure. */
export function resolveIntervals(figures: Figures, bike: MeterSetup): Intervals {
  const { intervalMonths, intervalHours = null } = figures;
  return {
    distanceInterval: tracksDistance(bike) ? selectDistance(figures, bike.unit) : null,
    monthInterval: intervalMonths === undefined ? null : Math.floor(intervalMonths),
    hourInterval: tracksHours(bike) ? intervalHours : null,
  };
}

/** Returns the job's first occurrence as intervals that count from new. */
export function resolveFirstOccurrence(job: TemplateJob, bike: MeterSetup): Intervals {
  const figures = {
    intervalMiles: job.firstAtMiles,
    intervalKilometers: job.firstAtKilometers,
    intervalMonths: job.firstAtMonths,
    intervalHours: job.firstAtHours,
  };
  return resolveIntervals(figures, bike);
}

export function hasInterval(job: Intervals): boolean {
  return job.distanceInterval !== null || job.monthInterval !== null || job.hourInterval !== null;
}

export function pickIntervals(job: Intervals): Intervals {
  const { distanceInterval, monthInterval, hourInterval } = job;
  return { distanceInterval, monthInterval, hourInterval };
}

/** Returns the hour or distance interval. A manual uses one of the two throughout. */
export function getMeterInterval(job: Intervals): number | null {
  return job.hourInterval ?? job.distanceInterval;
}

export function isHourBased(template: ScheduleTemplate): boolean {
  return template.jobs.some((job) => job.intervalHours !== undefined);
}

/** Whether the bike tracks the meter that the template's intervals count on. */
export function fitsMeters(
  template: ScheduleTemplate,
  bike: Pick<MeterSetup, 'meterType'>,
): boolean {
  return isHourBased(template) ? tracksHours(bike) : tracksDistance(bike);
}

/** Counts the jobs that have no interval on the bike's meters or the calendar. */
export function countUnmeasuredJobs(
  jobs: readonly Intervals[],
  bike: Pick<MeterSetup, 'meterType'>,
): number {
  const intervalNames = getTrackedMeters(bike).map((meter) => METER_FIELDS[meter].interval);
  return jobs.filter(
    (job) => job.monthInterval === null && intervalNames.every((name) => job[name] === null),
  ).length;
}
