import type { ServiceLog } from '@/types/records';

export type JobNames = ReadonlyMap<string, string>;

export function indexJobNames(jobs: readonly { id: string; name: string }[]): JobNames {
  return new Map(jobs.map((job) => [job.id, job.name]));
}

/** Joins the names of the jobs and the title of other work. Empty when `log` names neither. */
export function getLogTitle(log: Pick<ServiceLog, 'jobIds' | 'title'>, jobNames: JobNames): string {
  return [...log.jobIds.map((jobId) => jobNames.get(jobId)), log.title].filter(Boolean).join(', ');
}

export function getLogPlace(log: Pick<ServiceLog, 'shopName' | 'placeText'>): string {
  return log.shopName || log.placeText;
}
