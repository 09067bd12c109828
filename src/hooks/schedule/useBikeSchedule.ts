import { useMemo } from 'react';

import type { JobDue } from '@/domain/due';
import type { BikeMeters } from '@/domain/odometer';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import type { Bike, Change, MaintenanceJob } from '@/types/records';

export interface BikeSchedule {
  /** Every job in the order it was added, so that a row stays put when it is switched. */
  jobDues: JobDue[];
  meters: BikeMeters;
  editJobs(jobs: readonly MaintenanceJob[], edit: Partial<MaintenanceJob>): Promise<boolean>;
}

export function useBikeSchedule(bike: Bike): BikeSchedule {
  const { meters, activeJobs, inactiveJobs } = useBikeStatus(bike);
  const saveChanges = useSaveChanges();
  const jobDues = useMemo(
    () =>
      [...activeJobs, ...inactiveJobs].sort(
        (first, second) => Date.parse(first.job.createdAt) - Date.parse(second.job.createdAt),
      ),
    [activeJobs, inactiveJobs],
  );
  return {
    jobDues,
    meters,
    editJobs: (jobs, edit) =>
      saveChanges(jobs.map((job): Change => ({ entity: 'jobs', record: { ...job, ...edit } }))),
  };
}
