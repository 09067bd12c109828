import { useDeferredValue, useMemo } from 'react';

import { type CostSummary, summarizeCosts } from '@/domain/history/costs';
import { indexJobNames } from '@/domain/history/logText';
import { sortNewestFirst } from '@/domain/history/order';
import {
  createHistorySearch,
  type HistoryFilter,
  listLoggedJobs,
  type LoggedJob,
} from '@/domain/history/search';
import { useToday } from '@/hooks/common/useToday';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useMeterRecords } from '@/hooks/odometer/useMeterRecords';
import type { Bike, ServiceLog } from '@/types/records';

export interface History {
  hasLogs: boolean;
  /** Newest first. */
  matchingLogs: ServiceLog[];
  loggedJobs: LoggedJob[];
  costSummaries: CostSummary[];
}

export function useHistory(bike: Bike, filter: HistoryFilter): History {
  const today = useToday();
  const { records, meters } = useMeterRecords(bike);
  const { jobs, logs } = records;
  const repairs = useBikeRecords('repairItems', bike.id);
  // The search field renders a keystroke before the list does.
  const deferredFilter = useDeferredValue(filter);

  const sortedLogs = useMemo(() => sortNewestFirst(logs, meters), [logs, meters]);
  const search = useMemo(() => createHistorySearch(indexJobNames(jobs)), [jobs]);
  const matchingLogs = useMemo(
    () => search(sortedLogs, deferredFilter),
    [search, sortedLogs, deferredFilter],
  );
  // A saved log shows before the totals that include it.
  const summaryRecords = useDeferredValue(
    useMemo(() => ({ ...records, repairs, meters }), [records, repairs, meters]),
  );
  const loggedJobs = useMemo(
    () => listLoggedJobs(summaryRecords.jobs, summaryRecords.logs),
    [summaryRecords],
  );
  const costSummaries = useMemo(
    () => summarizeCosts(summaryRecords, today),
    [summaryRecords, today],
  );
  return { hasLogs: logs.length > 0, matchingLogs, loggedJobs, costSummaries };
}
