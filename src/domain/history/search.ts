import type { MaintenanceJob, ServiceLog } from '@/types/records';

import { foldText } from '../text';
import { getLogPlace, getLogTitle, type JobNames } from './logText';

export interface HistoryFilter {
  query: string;
  jobId: string | null;
}

export const NO_FILTER: HistoryFilter = { query: '', jobId: null };

export function isFilterActive({ query, jobId }: HistoryFilter): boolean {
  return query.trim() !== '' || jobId !== null;
}

export type HistorySearch = (logs: readonly ServiceLog[], filter: HistoryFilter) => ServiceLog[];

/**
 * Returns a search that keeps the logs that list `filter.jobId` and contain every word of
 * `filter.query`. The text of a log is folded once, on the first query that reaches it.
 */
export function createHistorySearch(jobNames: JobNames): HistorySearch {
  const searchTexts = new WeakMap<ServiceLog, string>();

  function getSearchText(log: ServiceLog): string {
    const searchText =
      searchTexts.get(log) ??
      foldText([getLogTitle(log, jobNames), getLogPlace(log), log.notes, log.date].join('\n'));
    searchTexts.set(log, searchText);
    return searchText;
  }

  return (logs, { query, jobId }) => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    return logs.filter(
      (log) =>
        (jobId === null || log.jobIds.includes(jobId)) &&
        words.every((word) => getSearchText(log).includes(word)),
    );
  };
}

export interface LoggedJob {
  job: MaintenanceJob;
  logCount: number;
}

/** Returns the jobs that at least one of `logs` lists, the most frequent first. */
export function listLoggedJobs(
  jobs: readonly MaintenanceJob[],
  logs: readonly ServiceLog[],
): LoggedJob[] {
  const logCounts = new Map<string, number>();
  for (const log of logs) {
    for (const jobId of log.jobIds) logCounts.set(jobId, (logCounts.get(jobId) ?? 0) + 1);
  }
  return jobs
    .map((job) => ({ job, logCount: logCounts.get(job.id) ?? 0 }))
    .filter(({ logCount }) => logCount > 0)
    .sort((first, second) => second.logCount - first.logCount);
}
