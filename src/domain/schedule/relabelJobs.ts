import type { MaintenanceJob } from '@/types/records';

import { getLastSchedulePoint } from './startJobs';
import type { JobDraft, PlannedJob } from './types';

/** Moves a baseline that was a schedule point to the same point of the new interval. */
function moveBaseline(job: MaintenanceJob, interval: number, firstOdometer: number): number | null {
  const meter = { dashValue: firstOdometer, total: firstOdometer };
  const isSchedulePoint =
    job.isRecurring &&
    job.distanceInterval !== null &&
    job.baselineOdometer !== firstOdometer &&
    job.baselineOdometer === getLastSchedulePoint(meter, job.distanceInterval);
  return isSchedulePoint ? getLastSchedulePoint(meter, interval) : job.baselineOdometer;
}

/**
 * Returns the jobs to change when a bike's numbers get the other unit. Numbers that the rider typed
 * stay, but a schedule's interval must follow: 4,000 mi is not 4,000 km. `previousPlan` and `plan`
 * are the bike's schedule in the old and the new unit.
 */
export function relabelJobs(
  jobs: readonly MaintenanceJob[],
  previousPlan: readonly PlannedJob[],
  plan: readonly PlannedJob[],
  firstOdometer: number,
): JobDraft[] {
  return jobs.flatMap((job) => {
    const previousInterval = previousPlan.find(({ key }) => key === job.key)?.distanceInterval;
    const distanceInterval = plan.find(({ key }) => key === job.key)?.distanceInterval ?? null;
    if (job.custom || distanceInterval === null || job.distanceInterval !== previousInterval) {
      return [];
    }
    const baselineOdometer = moveBaseline(job, distanceInterval, firstOdometer);
    return [{ ...job, distanceInterval, baselineOdometer }];
  });
}
